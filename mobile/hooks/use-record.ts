import { addNote, recordStatus, requestReset, undoTap } from '@/store/queue';
import { selectUndoableTap } from '@/store/taps';
import { useAction, useAppSelector } from './use-store';

export type { NoteTap, ResetTap, SkippedParcel, Tap, TapResult } from '@/store/queue';
export type { UndoableTap } from '@/store/taps';

// Each of these resolves once the action is saved on the phone and shown. It rejects, with nothing saved,
// for bad text or full storage.
export const useRecordStatus = () => useAction(recordStatus);
export const useAddNote = () => useAction(addNote);
export const useRequestReset = () => useAction(requestReset);

/** The project's latest status tap while it is held. `undo` answers false if it has been sent meanwhile. */
export const useUndo = (projectId: string) => ({
  tap: useAppSelector((state) => selectUndoableTap(state, projectId)),
  undo: useAction(undoTap),
});
