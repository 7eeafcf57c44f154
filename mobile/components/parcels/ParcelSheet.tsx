import type { Parcel, Status } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Button, FailureNotice, Notice, Sheet } from '@/components/common';
import { ReviewCard } from '@/components/sync-status/ReviewCard';
import { useProject } from '@/hooks/use-projects';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { useAppSelector } from '@/hooks/use-store';
import { selectParcelView } from '@/store/parcels';
import { selectSyncLists, type SavedChange } from '@/store/queue';
import { NoteField, ReasonField, ReasonPresets } from './ChangeFields';
import { OwnerActions } from './OwnerActions';
import { ParcelFacts } from './ParcelFacts';
import { Settling } from './Settling';
import { sheetObstacle, StatusActions } from './StatusActions';
import { useChangeForm, type ChangeText, type ReasonedStatus } from './use-change-form';

interface Props extends Pick<ViewProps, 'onLayout'> {
  projectId: string;
  /** The sheet is open while there is one. */
  parcel: Parcel | undefined;
  onClose: () => void;
  /** False beside a map. */
  modal?: boolean;
}

type OpenProps = Props & { parcel: Parcel; unsent?: SavedChange; drafts: Map<string, ChangeText> };

const OpenSheet = memo(function OpenSheet({ projectId, parcel, unsent, drafts, ...sheet }: OpenProps) {
  const { t } = useTranslation();
  const { actor, isOwner } = useProject(projectId);
  const review = useAppSelector((state) =>
    selectSyncLists(state).reviews.find(({ parcelId }) => parcelId === parcel.id),
  );

  const [asked, setAsked] = useState<ReasonedStatus | null>(null);
  // A teammate's change can take the action away while its reason is being typed.
  const asking = asked && !sheetObstacle(parcel, asked, actor) ? asked : null;
  const target = { projectId, parcelIds: [parcel.id], source: 'sheet' } as const;
  const { form, save, failure } = useChangeForm(target, asking !== null, drafts.get(parcel.id));
  useEffect(() => () => void drafts.set(parcel.id, form.getValues()), [drafts, form, parcel.id]);

  const [seenVersion, setSeenVersion] = useState(parcel.version);
  if (review && seenVersion !== parcel.version) setSeenVersion(parcel.version);
  const wasOvertaken = parcel.version !== seenVersion && parcel.updatedBy !== actor.userId;

  const record = (status: Status) => save(status, () => startTransition(() => setAsked(null)));
  const onChoose = useStableHandler((status: Status) =>
    status === 'interrupted' || status === 'excluded' ? setAsked(status) : record(status),
  );

  const footer = (
    <Settling watch={`${parcel.status} ${asking}`} className="gap-2">
      <FailureNotice failure={failure} />
      {asking && <ReasonField control={form.control} status={asking} />}
      <NoteField control={form.control} />
      {asking ? (
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => setAsked(null)}
            className="flex-1"
          />
          <Button label={t('common.save')} onPress={() => record(asking)} className="flex-1" />
        </View>
      ) : (
        <StatusActions
          status={parcel.status}
          assigneeId={parcel.assigneeId}
          actor={actor}
          onChoose={onChoose}
        />
      )}
    </Settling>
  );

  return (
    <Sheet
      title={parcel.code}
      actions={isOwner && <OwnerActions id={parcel.id} projectId={projectId} />}
      footer={footer}
      {...sheet}
    >
      <Settling watch={`${parcel.status} ${asking} ${review?.id}`} className="gap-3">
        {review && <ReviewCard review={review} withinParcel />}
        {wasOvertaken && !review && <Notice kind="warning" message={t('failures.stale_version')} />}
        {asking ? (
          <ReasonPresets control={form.control} status={asking} />
        ) : (
          <ParcelFacts parcel={parcel} unsent={unsent} />
        )}
      </Settling>
    </Sheet>
  );
});

/** Keep it mounted: it holds on to text that was typed for a parcel and not saved. */
export function ParcelSheet({ parcel, onClose, ...props }: Props) {
  const [drafts] = useState(() => new Map<string, ChangeText>());
  const close = useStableHandler(onClose);
  const unsent = useAppSelector(
    (state) => parcel && selectParcelView(state, parcel.projectId)?.unsent.get(parcel.id),
  );
  // Beside a map, a change is painted there first and reaches the sheet a frame later.
  const latest = useMemo(() => parcel && { parcel, unsent }, [parcel, unsent]);
  const deferred = useDeferredValue(props.modal === false ? latest : undefined);
  const shown = deferred?.parcel.id === parcel?.id ? deferred : latest;
  // A sheet is drawn over every screen, so it has to step aside when its own is left.
  const isFocused = useIsFocused();
  return shown && isFocused ? (
    <OpenSheet key={shown.parcel.id} {...shown} drafts={drafts} onClose={close} {...props} />
  ) : null;
}
