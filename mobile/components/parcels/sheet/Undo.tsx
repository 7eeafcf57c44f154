import { parcelTitle } from '@pestwork/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StandingToast, useToast } from '@/components/common';
import { useParcelsById } from '@/hooks/use-parcels';
import { useUndo, type UndoableTap } from '@/hooks/use-record';
import { dotted } from '@/i18n/format';
import { failureText } from '@/i18n/messages';
import { toFailure } from '@/services/failure';
import { SETTLE_MS } from '../Settling';

interface Props {
  projectId: string;
  tap: UndoableTap;
}

function useSecondsUntil(untilMs: number) {
  const [, tick] = useState(0);
  const leftMs = untilMs - Date.now();
  useEffect(() => {
    if (leftMs <= 1000) return;
    const timer = setTimeout(() => tick((ticks) => ticks + 1), leftMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });
  return Math.max(Math.ceil(leftMs / 1000), 1);
}

function useUndoAction({ projectId, tap }: Props, subject?: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const { undo } = useUndo(projectId);
  const complain = (message: string) => toast({ kind: 'problem', message });
  return {
    label: t('undo.countdown', { seconds: useSecondsUntil(tap.untilMs) }),
    onPress: () =>
      undo(tap.tapId).then(
        (isUndone) =>
          isUndone ? toast({ message: dotted(subject, t('undo.done')) }) : complain(t('undo.tooLate')),
        (error: unknown) => complain(failureText(t, toFailure(error))),
      ),
  };
}

export function UndoButton({ className, ...props }: Props & { className: string }) {
  return <Button variant="outline" icon="undo" className={className} {...useUndoAction(props)} />;
}

/** Undo for a tap whose sheet has moved on or closed, and for a change of several parcels. */
export function UndoToast(props: Props) {
  const { t } = useTranslation();
  const { parcelIds } = props.tap;
  const [only] = useParcelsById(props.projectId, parcelIds.length === 1 ? parcelIds : []);
  const message = only
    ? dotted(parcelTitle(only), t(`status.${only.status}`))
    : t('undo.several', { count: parcelIds.length });
  const action = useUndoAction(props, only && parcelTitle(only));

  // An earlier tap's Undo takes this one's place, under the second half of a double tap.
  const pressedMs = useRef(0);
  function onPress() {
    if (Math.abs(Date.now() - pressedMs.current) < SETTLE_MS) return;
    pressedMs.current = Date.now();
    return action.onPress();
  }
  return <StandingToast message={message} action={{ ...action, onPress }} />;
}
