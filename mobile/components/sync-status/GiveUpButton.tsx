import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useToast } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useQueueActions, type SavedChange } from '@/hooks/use-sync-status';
import { changeTitle } from './change-text';

interface Question {
  label: string;
  title: string;
  consequence: 'notApplied' | 'mayHaveArrived' | 'ownerStillDecides' | 'unreadable';
  giveUp: () => Promise<void>;
}

interface Look {
  variant?: 'outline' | 'link';
  className?: string;
}

/** Apart from Undo, the only way that a saved change is ever dropped, so it always asks first. */
function AskingButton({ variant = 'outline', className, ...question }: Question & Look) {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();
  // A list may hand this button to another change while its dialog is open.
  const [asked, setAsked] = useState<Question | null>(null);

  return (
    <>
      <Button
        variant={variant}
        size="small"
        label={question.label}
        onPress={() => setAsked(question)}
        className={className}
      />
      {asked && (
        <ConfirmDialog
          danger
          icon="undo-variant"
          title={asked.title}
          message={t(`syncStatus.consequence.${asked.consequence}`)}
          confirmLabel={asked.label}
          cancelLabel={t('syncStatus.keep')}
          failure={failure}
          onConfirm={() => attempt(() => asked.giveUp().then(() => setAsked(null)))}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}

type DiscardProps = Look & Pick<Question, 'title' | 'consequence'> & { ids: string[]; label?: string };

export function DiscardButton({ ids, ...props }: DiscardProps) {
  const { t } = useTranslation();
  const { discard } = useQueueActions();
  return <AskingButton label={t('common.discard')} giveUp={() => discard(...ids)} {...props} />;
}

/** A change that was sent and never answered may have been applied. */
export const consequenceOf = (changes: readonly SavedChange[]) =>
  changes.every(({ neverSent, state }) => neverSent || state === 'refused') ? 'notApplied' : 'mayHaveArrived';

/** The change's later changes to the same parcel go with it. */
export function GiveUpButton({
  how,
  change,
  ...look
}: Look & { how: 'withdraw' | 'discard'; change: SavedChange }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { withdraw } = useQueueActions();
  const { actionId } = change.payload;
  const title = t(`syncStatus.${how}Title`, { code: changeTitle(t, change) });
  const question = { title, consequence: consequenceOf([change]), ...look } as const;
  if (how === 'discard') return <DiscardButton ids={[actionId]} {...question} />;

  async function giveUp() {
    if (!(await withdraw(actionId))) toast({ kind: 'problem', message: t('syncStatus.alreadySent') });
  }
  return <AskingButton label={t('syncStatus.withdraw')} giveUp={giveUp} {...question} />;
}
