import { zodResolver } from '@hookform/resolvers/zod';
import { limits, optionalText, requiredText, type Status } from '@pestwork/core';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsInFront } from '@/hooks/use-location';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { toFailure, type Failure } from '@/services/failure';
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
  const [failure, setFailure] = useState<Failure | null>(null);
  const schema = asksReason ? withReason : withoutReason;
  const form = useForm<ChangeText>({
    defaultValues: draft,
    resolver: zodResolver(schema),
  });

  const sharesLocation = useAppSelector((state) => state.session.user?.sharesLocation);
  const wantsFixes = useIsInFront() && sharesLocation;
  useEffect(() => (wantsFixes ? followPosition(() => {}) : undefined), [wantsFixes]);

  async function save(status: Status, onSaved: (result: ChangeResult) => void) {
    // Submitting the form would draw its fields again, so it is submitted only to show what is wrong.
    const { data } = schema.safeParse(form.getValues());
    if (!data) return form.handleSubmit(() => {})();

    const { reason, note } = data;
    try {
      const tap = { ...target, reason, note: note ?? undefined, status, position: freshFix() };
      const result = await dispatch(recordStatus(tap));
      if (failure) setFailure(null);
      if (result.recorded.length > 0 && (reason || note)) form.reset(blankText);
      onSaved(result);
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  return { form, save, failure };
}
