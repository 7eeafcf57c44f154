import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/common';
import { useDecided, type SavedChange } from '@/hooks/use-sync-status';
import { dotted } from '@/i18n/format';
import { changeTitle, decisionText } from './change-text';

const newsOf = ({ payload, decision }: SavedChange) => `${payload.actionId} ${decision?.state ?? ''}`;

/** Tells of the owner's decisions as they arrive. */
export function useDecisionToast() {
  const { t } = useTranslation();
  const toast = useToast();
  const decided = useDecided();
  const told = useRef(decided);

  useEffect(() => {
    const known = new Set(told.current.map(newsOf));
    told.current = decided;
    const news = decided.filter((change) => !known.has(newsOf(change)));
    const dismissed = news.filter(({ decision }) => decision?.state === 'dismissed');
    // A dismissal matters more, and Sync status lists the rest.
    const [first, ...others] = dismissed.length > 0 ? dismissed : news;
    if (!first) return;
    const subject =
      others.length > 0 ? t('common.parcels', { count: others.length + 1 }) : changeTitle(t, first);
    toast({
      kind: dismissed.length > 0 ? 'problem' : 'done',
      message: dotted(subject, decisionText(t, first)),
    });
  }, [decided, t, toast]);
}
