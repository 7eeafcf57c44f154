import { parcelTitle, Refusal, type Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, FormSheet, useToast } from '@/components/common';
import { useAddNote, type TapResult } from '@/hooks/use-record';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { toFailure, type Failure } from '@/services/failure';
import { NoteField } from '../ChangeFields';
import { useChangeForm } from '../use-change-form';

interface UnsavedNote {
  parcel: Parcel;
  note: string;
  failure: Failure;
}

interface Props {
  unsaved: UnsavedNote;
  save: (parcel: Parcel, note: string) => Promise<TapResult>;
  onClose: () => void;
}

function UnsavedNoteSheet({ unsaved, save, onClose }: Props) {
  const { t } = useTranslation();
  const { form, submit, failure } = useChangeForm(false, unsaved.note);

  async function tryAgain() {
    if (await submit(({ note = '' }) => save(unsaved.parcel, note))) onClose();
  }

  return (
    <FormSheet
      title={t('notes.notSaved', { parcel: parcelTitle(unsaved.parcel) })}
      submitLabel={t('notes.save')}
      onSubmit={tryAgain}
      onClose={onClose}
      isDirty
    >
      <FailureNotice failure={failure ?? unsaved.failure} />
      <NoteField control={form.control} />
    </FormSheet>
  );
}

/** Saves a note that was typed and left behind. One that cannot be saved comes back in a sheet of its own. */
export function useLeftNotes() {
  const { t } = useTranslation();
  const toast = useToast();
  const addNote = useAddNote();
  const [unsaved, setUnsaved] = useState<UnsavedNote | null>(null);

  async function save(parcel: Parcel, note: string) {
    const result = await addNote({ projectId: parcel.projectId, parcelIds: [parcel.id], note });
    if (result.recorded.length === 0) throw new Refusal('not_found');
    toast({ message: t('notes.saved', { parcel: parcelTitle(parcel) }) });
    return result;
  }

  return {
    saveLeftNote: useStableHandler((parcel: Parcel, note: string) =>
      save(parcel, note).catch((error: unknown) => setUnsaved({ parcel, note, failure: toFailure(error) })),
    ),
    unsavedNoteSheet: unsaved && (
      <UnsavedNoteSheet unsaved={unsaved} save={save} onClose={() => setUnsaved(null)} />
    ),
  };
}
