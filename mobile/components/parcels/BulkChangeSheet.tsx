import { groupBy, moveObstacle, type Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  FailureNotice,
  SectionTitle,
  Sheet,
  Text,
  useCloseGuard,
  useToast,
} from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import type { SkippedParcel } from '@/store/queue';
import { NoteField, ReasonField, ReasonPresets } from './ChangeFields';
import { Settling } from './Settling';
import { useChangeForm, type ChangeResult, type ReasonedStatus } from './use-change-form';

export type BulkStatus = 'completed' | ReasonedStatus;

const CODES_NAMED = 30;

function CodeList({ parcels }: { parcels: readonly Parcel[] }) {
  const { t } = useTranslation();
  const codes = parcels
    .slice(0, CODES_NAMED)
    .map(({ code }) => code)
    .join(', ');
  const count = parcels.length - CODES_NAMED;
  return <Text tone="secondary">{count > 0 ? t('bulkChange.andMore', { codes, count }) : codes}</Text>;
}

function SkippedList({
  title,
  skipped,
  parcels,
}: {
  title: string;
  skipped: SkippedParcel[];
  parcels: Parcel[];
}) {
  const { t } = useTranslation();
  const obstacles = new Map(skipped.map(({ parcelId, why }) => [parcelId, why]));
  const groups = groupBy(
    parcels.filter(({ id }) => obstacles.has(id)),
    ({ id, status }) => {
      const why = obstacles.get(id);
      return why === 'not_assignee' || why === 'not_found' ? why : status;
    },
  );
  return (
    <View className="gap-2 rounded-xl bg-warning-tint p-3">
      <SectionTitle title={title} count={skipped.length} />
      {[...groups].map(([why, group]) => (
        <View key={why}>
          <Text variant="detail" bold tone="warning">
            {t(`bulkChange.why.${why}`)}
          </Text>
          <CodeList parcels={group} />
        </View>
      ))}
    </View>
  );
}

interface Props {
  projectId: string;
  parcels: Parcel[];
  status: BulkStatus;
  onClose: () => void;
  onSaved: () => void;
}

/** One status and one reason for several parcels. It says which are skipped, before and after. */
export function BulkChangeSheet({ projectId, parcels, status, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { actor } = useProject(projectId);
  const asking = status === 'completed' ? null : status;
  const parcelIds = parcels.map(({ id }) => id);
  const { form, save, failure } = useChangeForm(
    { projectId, parcelIds, source: 'selection' },
    asking !== null,
  );
  const { requestClose, closeDialog } = useCloseGuard(form.formState.isDirty, onClose);
  const [result, setResult] = useState<ChangeResult | null>(null);

  function report(saved: ChangeResult) {
    if (saved.skipped.length > 0) return setResult(saved);
    toast({ message: t('bulkChange.saved', { count: saved.recorded.length }) });
    onSaved();
  }

  if (result) {
    const done = (
      <Settling key="done" watch="done">
        <Button label={t('common.done')} onPress={onSaved} />
      </Settling>
    );
    return (
      <Sheet title={t('bulkChange.saved', { count: result.recorded.length })} onClose={onSaved} footer={done}>
        <SkippedList title={t('bulkChange.skipped')} skipped={result.skipped} parcels={parcels} />
      </Sheet>
    );
  }

  const movable = parcels.filter((parcel) => !moveObstacle(parcel, status, actor));
  const skipped = parcels.flatMap((parcel) => {
    const why = moveObstacle(parcel, status, actor);
    return why ? [{ parcelId: parcel.id, why }] : [];
  });
  const footer = (
    <Settling watch={status} className="gap-2">
      <FailureNotice failure={failure} />
      {asking && <ReasonField control={form.control} status={asking} />}
      <NoteField control={form.control} />
      <Button label={t('common.save')} disabled={movable.length === 0} onPress={() => save(status, report)} />
    </Settling>
  );
  const title = t(`bulkChange.title.${status}`, { parcels: t('common.parcels', { count: movable.length }) });

  return (
    <Sheet title={title} onClose={requestClose} footer={footer}>
      {movable.length > 0 && <CodeList parcels={movable} />}
      {skipped.length > 0 && (
        <SkippedList title={t('bulkChange.willSkip')} skipped={skipped} parcels={parcels} />
      )}
      {asking && <ReasonPresets control={form.control} status={asking} />}
      {closeDialog}
    </Sheet>
  );
}
