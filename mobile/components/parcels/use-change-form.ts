import { zodResolver } from '@hookform/resolvers/zod';
import { limits, optionalText, requiredText, type Point, type Status } from '@pestwork/core';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useTapPosition } from '@/hooks/use-location';
import type { TapResult } from '@/hooks/use-record';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { toFailure, type Failure } from '@/services/failure';

export type ReasonedStatus = Extract<Status, 'interrupted' | 'excluded'>;

const withReason = z.object({ reason: requiredText(limits.reason), note: optionalText(limits.note) });
const withoutReason = withReason.extend({ reason: z.string() });

export type ChangeText = z.input<typeof withReason>;

type Save = (given: { reason: string; note?: string; position: Point | null }) => Promise<TapResult>;

/** The reason and note that go with an action, and saving it with the phone's position. */
export function useChangeForm(asksReason: boolean, firstNote = '') {
  const readPosition = useTapPosition();
  const [failure, setFailure] = useState<Failure | null>(null);
  const isSaving = useRef(false);
  const schema = asksReason ? withReason : withoutReason;
  const form = useForm<ChangeText>({
    defaultValues: { reason: '', note: firstNote },
    resolver: zodResolver(schema),
  });

  /** Gives null when nothing was saved; the fields or `failure` then say why. */
  const submit = useStableHandler(async (save: Save) => {
    if (isSaving.current) return null;
    // Submitting the form would draw its fields again, so it is submitted only to show what is wrong.
    const { data } = schema.safeParse(form.getValues());
    if (!data)
      return form
        .handleSubmit(() => {})()
        .then(() => null);

    const { reason, note } = data;
    isSaving.current = true;
    try {
      const result = await save({ reason, note: note ?? undefined, position: readPosition() });
      if (failure) setFailure(null);
      if (result.recorded.length > 0 && (reason || note)) form.reset({ reason: '', note: '' });
      return result;
    } catch (error) {
      setFailure(toFailure(error));
      return null;
    } finally {
      isSaving.current = false;
    }
  });

  /** Empties the note field and gives its text, unless that is being saved already. */
  function takeNote() {
    const note = isSaving.current ? '' : form.getValues('note')?.trim();
    if (note) form.resetField('note');
    return note;
  }

  return { form, submit, takeNote, failure };
}
