import { zodResolver } from '@hookform/resolvers/zod';
import { limits, optionalText, requiredText, type Status } from '@pestwork/core';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAttempt } from '@/hooks/use-attempt';
import { useIsInFront } from '@/hooks/use-location';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { followPosition, freshFix } from '@/services/location/position-feed';
import { recordStatus, type SkippedParcel, type Tap } from '@/store/queue';

export type ReasonedStatus = Extract<Status, 'interrupted' | 'excluded'>;

export interface ChangeResult {
  recorded: string[];
  skipped: SkippedParcel[];
}

const withReason = z.object({ reason: requiredText(limits.reason), note: optionalText(limits.note) });
const withoutReason = withReason.extend({ reason: z.string() });

export type ChangeText = z.input<typeof withReason>;

const blankText: ChangeText = { reason: '', note: '' };

/** The reason and note of a status change, and saving it with the phone's position. */
export function useChangeForm(
  target: Pick<Tap, 'projectId' | 'parcelIds' | 'source'>,
  asksReason: boolean,
  draft = blankText,
) {
  const dispatch = useAppDispatch();
  const { attempt, failure } = useAttempt();
  const form = useForm<ChangeText>({
    defaultValues: draft,
    resolver: zodResolver(asksReason ? withReason : withoutReason),
  });

  const sharesLocation = useAppSelector((state) => state.session.user?.sharesLocation);
  const wantsFixes = useIsInFront() && sharesLocation;
  useEffect(() => (wantsFixes ? followPosition(() => {}) : undefined), [wantsFixes]);

  const save = (status: Status, onSaved: (result: ChangeResult) => void) =>
    form.handleSubmit(async ({ reason, note }) => {
      const saved = await attempt(() =>
        dispatch(recordStatus({ ...target, reason, note: note ?? undefined, status, position: freshFix() })),
      );
      if (!saved.ok) return;
      if (saved.value.recorded.length > 0 && (reason || note)) form.reset(blankText);
      onSaved(saved.value);
    })();

  return { form, save, failure };
}
