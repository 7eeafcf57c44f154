import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useToast } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/hooks/use-store';
import { discardChange, withdrawChange, type SavedChange } from '@/store/queue';

interface Props {
  how: 'withdraw' | 'discard';
  /** Its later changes to the same parcel go with it. */
  change: SavedChange;
  variant?: 'outline' | 'link';
  className?: string;
}

/** The only way that a saved change is ever dropped, so it always asks first. */
export function GiveUpButton({ how, change, variant = 'outline', className }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { attempt, failure } = useAttempt();
  // A list may hand this button to another change while its dialog is open.
  const [asked, setAsked] = useState<Pick<Props, 'how' | 'change'> | null>(null);
  const labels = { withdraw: t('syncStatus.withdraw'), discard: t('common.discard') };

  async function giveUp({ how: chosen, change: { payload } }: Pick<Props, 'how' | 'change'>) {
    if (chosen === 'discard') await dispatch(discardChange(payload.actionId));
    else if (!(await dispatch(withdrawChange(payload.actionId))))
      toast({ kind: 'problem', message: t('syncStatus.alreadySent') });
    setAsked(null);
  }

  return (
    <>
      <Button
        variant={variant}
        size="small"
        label={labels[how]}
        onPress={() => setAsked({ how, change })}
        className={className}
      />
      {asked && (
        <ConfirmDialog
          danger
          icon="undo-variant"
          title={t(`syncStatus.${asked.how}Title`, { code: asked.change.parcelCode })}
          message={t('syncStatus.giveUpMessage')}
          confirmLabel={labels[asked.how]}
          cancelLabel={t('syncStatus.keep')}
          failure={failure}
          onConfirm={() => attempt(() => giveUp(asked))}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}
