import { moveObstacle, type Actor, type Parcel } from '@pestwork/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckRow, FailureNotice, Sheet, useCloseGuard } from '@/components/common';
import { useParcelsById } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { useRecordStatus, type SkippedParcel, type TapResult } from '@/hooks/use-record';
import { useTapOutcome } from '@/hooks/use-sync';
import { AircraftReminder } from '../AircraftReminder';
import { NoteField, ReasonField, ReasonPresets } from '../ChangeFields';
import { OPENING_MS, Settling } from '../Settling';
import { useChangeForm, type ReasonedStatus } from '../use-change-form';
import { SkippedLines, VillageLines, WarningLines } from './ParcelNames';

export type BulkStatus = 'completed' | ReasonedStatus;

interface Props {
  projectId: string;
  parcelIds: readonly string[];
  status: BulkStatus;
  onClose: () => void;
  onSaved: (tapId: string) => void;
  onDone: () => void;
}

const idsOf = (parcels: readonly Parcel[]) => parcels.map(({ id }) => id);

/** A parcel that was never started cannot be interrupted, but its pilot can note why it was not reached. */
const isUnstarted = (parcel: Parcel, actor: Actor) =>
  parcel.status === 'pending' && !moveObstacle(parcel, 'in_progress', actor);

/** One status and one reason for several parcels. It says which are skipped, before and after. */
export function BulkChangeSheet({ projectId, parcelIds, status, onClose, onSaved, onDone }: Props) {
  const { t } = useTranslation();
  const { actor } = useProject(projectId);
  const parcels = useParcelsById(projectId, parcelIds);
  const recordStatus = useRecordStatus();
  const asking = status === 'completed' ? null : status;
  const { form, submit, failure } = useChangeForm(asking !== null);
  const { requestClose, closeDialog } = useCloseGuard(form.formState.isDirty, onClose);
  const [notesUnstarted, setNotesUnstarted] = useState(true);
  const [result, setResult] = useState<TapResult | null>(null);

  const { unsent, applied, refused } = useTapOutcome(result?.tapId);
  const isUndone = !!result?.recorded.length && unsent + applied + refused === 0;
  useEffect(() => {
    if (isUndone) onClose();
  }, [isUndone, onClose]);

  if (result) {
    const done = (
      <Settling key="done">
        <Button label={t('common.done')} onPress={onDone} />
      </Settling>
    );
    return (
      <Sheet title={t('undo.several', { count: result.recorded.length })} onClose={onDone} footer={done}>
        <SkippedLines title={t('bulkChange.skipped')} skipped={result.skipped} parcels={parcels} />
      </Sheet>
    );
  }

  const unstarted = status === 'interrupted' ? parcels.filter((parcel) => isUnstarted(parcel, actor)) : [];
  const noted = notesUnstarted ? unstarted : [];
  const others = noted.length > 0 ? parcels.filter((parcel) => !isUnstarted(parcel, actor)) : parcels;
  const movable = others.filter((parcel) => !moveObstacle(parcel, status, actor));
  const skipped = others.flatMap((parcel): SkippedParcel[] => {
    const why = moveObstacle(parcel, status, actor);
    return why ? [{ parcelId: parcel.id, why }] : [];
  });
  const count = movable.length + noted.length;

  async function save() {
    const tap = {
      projectId,
      parcelIds: idsOf(others),
      notedIds: idsOf(noted),
      status,
      source: 'selection',
    } as const;
    const saved = await submit((given) => recordStatus({ ...tap, ...given }));
    if (!saved) return;
    onSaved(saved.tapId);
    if (saved.skipped.length > 0) setResult(saved);
    else onDone();
  }

  const footer = (
    <Settling firstMs={OPENING_MS} className="gap-2">
      <FailureNotice failure={failure} />
      {asking && <ReasonField control={form.control} status={asking} />}
      <NoteField control={form.control} isOptional />
      <Button label={t('common.save')} disabled={count === 0} onPress={save} />
    </Settling>
  );
  const title = t(`bulkChange.title.${status}`, { parcels: t('common.parcels', { count }) });

  return (
    <Sheet title={title} onClose={requestClose} footer={footer}>
      <WarningLines parcels={movable} />
      {movable.length > 0 && <VillageLines parcels={movable} />}
      {unstarted.length > 0 && (
        <CheckRow
          label={t('bulkChange.noteUnstarted', { count: unstarted.length })}
          detail={t('bulkChange.stayPending')}
          checked={notesUnstarted}
          onChange={setNotesUnstarted}
        />
      )}
      {noted.length > 0 && <VillageLines parcels={noted} />}
      {asking && <ReasonPresets control={form.control} status={asking} />}
      {skipped.length > 0 && (
        <SkippedLines title={t('bulkChange.willSkip')} skipped={skipped} parcels={parcels} />
      )}
      {!asking && count > 0 && <AircraftReminder />}
      {closeDialog}
    </Sheet>
  );
}
