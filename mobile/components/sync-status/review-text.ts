import type { TFunction } from 'i18next';
import { failureText } from '@/i18n/messages';
import type { Review } from '@/store/queue';

export const reviewHeadline = (t: TFunction, { refusal }: Review) =>
  refusal === 'not_found' ? t('syncStatus.parcelGone') : failureText(t, { code: refusal });
