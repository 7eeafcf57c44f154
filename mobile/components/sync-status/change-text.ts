import { parcelTitle } from '@pestwork/core';
import type { TFunction } from 'i18next';
import type { Review, SavedChange, UnreadableChange } from '@/hooks/use-sync-status';
import { failureText } from '@/i18n/messages';

export const reviewHeadline = (t: TFunction, { refusal }: Review) =>
  refusal === 'not_found' ? t('syncStatus.parcelGone') : failureText(t, { code: refusal });

export const parcelTitleOf = ({ parcelAddress, parcelCode }: SavedChange | UnreadableChange) =>
  parcelTitle({ address: parcelAddress, code: parcelCode });

/** Its parcel, or how many parcels an owner's act was about. */
export function changeTitle(t: TFunction, change: SavedChange) {
  const { payload } = change;
  if ('parcelId' in payload) return parcelTitleOf(change);
  const { length: count } = payload.kind === 'correction' ? payload.body.parcels : payload.body.actionIds;
  return t('common.parcels', { count });
}

export function decisionText(t: TFunction, { payload, decision }: SavedChange) {
  const verdict = decision?.state === 'accepted' ? 'accepted' : 'dismissed';
  return t(`syncStatus.${verdict}.${payload.kind === 'reset_request' ? 'reset' : 'completion'}`);
}
