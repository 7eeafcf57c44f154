import {
  pathObstacle,
  sheetPath,
  type Actor,
  type Parcel,
  type Status,
  type WorkTarget,
} from '@pestwork/core';
import { startTransition, useEffect, useState } from 'react';
import { useUnloadQuestion } from '@/components/common/use-unload-question';
import { useIsForeground } from '@/hooks/use-polling';
import { useProject } from '@/hooks/use-projects';
import { useAddNote, useRecordStatus, useRequestReset } from '@/hooks/use-record';
import { useStableHandler } from '@/hooks/use-stable-handler';
import type { ParcelSync } from '@/hooks/use-sync';
import { dotted } from '@/i18n/format';
import { useChangeForm, type ReasonedStatus } from '../use-change-form';

export interface ParcelActionProps {
  parcel: Parcel;
  sync: ParcelSync;
  /** Reasons that were being typed when a sheet was left. */
  reasonDrafts: Map<string, string>;
  /** Takes over a note that is still in its field when the sheet or the app is left. */
  onNoteLeft: (parcel: Parcel, note: string) => unknown;
}

export const sheetObstacle = (parcel: WorkTarget, to: Status, actor: Actor) =>
  pathObstacle(parcel, sheetPath(parcel.status, to), actor);

/** What the sheet's buttons do, and the text typed for them. */
export function useParcelActions({ parcel, sync, reasonDrafts, onNoteLeft }: ParcelActionProps) {
  const { actor } = useProject(parcel.projectId);
  const [recordStatus, addNote, requestReset] = [useRecordStatus(), useAddNote(), useRequestReset()];
  const target = { projectId: parcel.projectId, parcelIds: [parcel.id] };
  const draftKey = (status: Status) => `${parcel.id} ${status}`;

  const [asked, setAsked] = useState<ReasonedStatus | null>(null);
  // A teammate's change can take the action away while its reason is being typed.
  const asking = asked && !sheetObstacle(parcel, asked, actor) ? asked : null;
  const { form, submit, takeNote, failure } = useChangeForm(asking !== null);

  // That reason may be a warning, so it moves into the note.
  const isTakenAway = asked !== asking && parcel.updatedBy !== actor.userId;
  useEffect(() => {
    const { reason, note } = form.getValues();
    if (!isTakenAway || !reason) return;
    form.setValue('reason', '');
    form.setValue('note', dotted(reason, note), { shouldDirty: true });
  }, [isTakenAway, form]);

  // Someone who only looks has nothing to review, and a refused change has its own card.
  const isEditing = (form.formState.isDirty || asked !== null) && !sync.review;
  const [seenVersion, setSeenVersion] = useState(parcel.version);
  if (!isEditing && seenVersion !== parcel.version) setSeenVersion(parcel.version);

  const leave = useStableHandler(() => {
    if (asking) reasonDrafts.set(draftKey(asking), form.getValues('reason'));
    const note = takeNote();
    if (note) onNoteLeft(parcel, note);
  });
  useUnloadQuestion(form.formState.isDirty);
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? leave : undefined), [isForeground, leave]);

  function stopAsking() {
    if (asked) reasonDrafts.delete(draftKey(asked));
    setAsked(null);
  }

  async function record(status: Status) {
    const saved = await submit((given) => recordStatus({ ...target, ...given, status, source: 'sheet' }));
    if (saved && asked) startTransition(stopAsking);
  }

  return {
    control: form.control,
    asking,
    failure,
    wasOvertaken: parcel.version !== seenVersion && parcel.updatedBy !== actor.userId,
    record,
    choose(status: Status) {
      if (status !== 'interrupted' && status !== 'excluded') return record(status);
      form.setValue('reason', reasonDrafts.get(draftKey(status)) ?? '');
      return setAsked(status);
    },
    cancel() {
      form.resetField('reason');
      stopAsking();
    },
    saveNote: useStableHandler(() =>
      submit(({ note = '', position }) => addNote({ ...target, note, position })),
    ),
    askForReset: () => submit(({ note, position }) => requestReset({ ...target, note, position })),
  };
}

export type ParcelActions = ReturnType<typeof useParcelActions>;
