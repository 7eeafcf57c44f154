import type { HistoryEntry } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/common';
import type { ParcelView } from '@/hooks/use-figures';
import { asksForReset, overruled } from './DecisionCard';

interface Props {
  entries: readonly HistoryEntry[];
  view: ParcelView;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function AcceptAllDialog({ entries, view, ...handlers }: Props) {
  const { t } = useTranslation();
  const resets = entries.filter(asksForReset).length;
  const completions = entries.length - resets;
  const conflicts = entries.filter((entry) => overruled(entry, view.find(entry.parcelId ?? ''))).length;
  const effects = [
    completions > 0 && t('toDecide.willComplete', { count: completions }),
    resets > 0 && t('toDecide.willReset', { count: resets }),
  ];
  return (
    <ConfirmDialog
      icon="check-all"
      title={t('toDecide.acceptAllTitle', { count: entries.length })}
      message={effects.filter(Boolean).join(' ')}
      confirmLabel={t('toDecide.accept')}
      {...handlers}
    >
      {conflicts > 0 && <Notice kind="warning" message={t('toDecide.willOverrule', { count: conflicts })} />}
    </ConfirmDialog>
  );
}
