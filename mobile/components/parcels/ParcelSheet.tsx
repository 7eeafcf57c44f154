import { isUnfinished, parcelTitle, type Parcel } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState, type ComponentProps } from 'react';
import type { ViewProps } from 'react-native';
import { SheetFrame } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useUndo } from '@/hooks/use-record';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { useParcelSync } from '@/hooks/use-sync';
import { useParcelFilter, useShowOnMap } from '@/hooks/use-work-view';
import { nextParcel } from './parcel-order';
import { ParcelPage } from './sheet/ParcelPage';
import { UndoToast } from './sheet/Undo';
import { useLeftNotes } from './sheet/use-left-notes';

interface Frame extends Pick<ViewProps, 'onLayout'> {
  /** False beside a map. */
  modal?: boolean;
}

interface Props extends Frame {
  projectId: string;
  /** The sheet is open while there is one. */
  parcel: Parcel | undefined;
  onClose: () => void;
  /** With these two, a finished parcel offers the nearest unfinished one. */
  nextAmong?: readonly Parcel[];
  onNext?: (parcel: Parcel) => void;
}

const OpenSheet = memo(function OpenSheet({
  modal,
  onLayout,
  ...page
}: Frame & ComponentProps<typeof ParcelPage>) {
  return (
    <SheetFrame title={parcelTitle(page.parcel)} modal={modal} onLayout={onLayout} onClose={page.onClose}>
      <ParcelPage key={page.parcel.id} {...page} />
    </SheetFrame>
  );
});

/** Keep it mounted: Undo, and a note that could not be saved, outlast the open sheet. */
export function ParcelSheet({ projectId, parcel, nextAmong, modal = true, onLayout, ...on }: Props) {
  const { actor } = useProject(projectId);
  const { tap } = useUndo(projectId);
  const sync = useParcelSync(projectId, parcel?.id);
  const { saveLeftNote, unsavedNoteSheet } = useLeftNotes();
  const [reasonDrafts] = useState(() => new Map<string, string>());
  const [nextId, setNextId] = useState<string>();
  const close = useStableHandler(on.onClose);
  const goTo = useStableHandler((next: Parcel) => {
    setNextId(next.id);
    on.onNext?.(next);
  });
  const showOnMap = useShowOnMap(projectId);
  const { change } = useParcelFilter(projectId);
  const goToMap = useStableHandler(() => {
    close();
    // A search for this one parcel would hide the neighbours by which it is found.
    if (nextAmong?.length === 1) change({ text: '' });
    if (parcel) showOnMap(parcel.id);
  });

  // Beside a map, a change is painted there first and reaches the sheet a frame later.
  const latest = useMemo(() => ({ parcel, sync, tap }), [parcel, sync, tap]);
  const deferred = useDeferredValue(modal ? null : latest);
  const shown = deferred && deferred.parcel?.id === parcel?.id ? deferred : latest;

  const finished = shown.parcel && !isUnfinished(shown.parcel.status) ? shown.parcel : undefined;
  const next = useMemo(
    () => finished && nextAmong && nextParcel(finished, nextAmong, actor),
    [finished, nextAmong, actor],
  );

  // After a reset all four status buttons are back, which leaves no place for Undo among them.
  const undoesHere =
    shown.tap?.parcelIds.length === 1 &&
    shown.tap.parcelIds[0] === parcel?.id &&
    shown.parcel?.status !== 'pending';
  // A sheet is drawn over every screen, so it has to step aside when its own is left.
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && shown.parcel && (
        <OpenSheet
          modal={modal}
          onLayout={onLayout}
          parcel={shown.parcel}
          sync={shown.sync}
          undoable={undoesHere ? shown.tap : null}
          next={next}
          cameByNext={shown.parcel.id === nextId}
          reasonDrafts={reasonDrafts}
          onNext={goTo}
          onShowOnMap={modal ? goToMap : undefined}
          onNoteLeft={saveLeftNote}
          onClose={close}
        />
      )}
      {isFocused && shown.tap && !undoesHere && <UndoToast projectId={projectId} tap={shown.tap} />}
      {unsavedNoteSheet}
    </>
  );
}
