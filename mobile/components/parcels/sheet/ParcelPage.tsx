import { isUnfinished, parcelTitle, unreported, type Parcel } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, Notice, SheetPage, StatusBadge } from '@/components/common';
import { ReviewCard } from '@/components/sync-status/ReviewCard';
import { useProject } from '@/hooks/use-projects';
import type { UndoableTap } from '@/hooks/use-record';
import { AircraftReminder } from '../AircraftReminder';
import { NoteField, ReasonField, ReasonPresets } from '../ChangeFields';
import { OPENING_MS, SETTLE_MS, Settling } from '../Settling';
import { NextButton } from './NextButton';
import { OwnerMenu } from './OwnerMenu';
import { ParcelFacts } from './ParcelFacts';
import { StatusActions } from './StatusActions';
import { useParcelActions, type ParcelActionProps } from './use-parcel-actions';
import { Warnings } from './Warnings';
import { WayBack } from './WayBack';
import { WorkRecord } from './WorkRecord';

interface Props extends ParcelActionProps {
  undoable: UndoableTap | null;
  next?: Parcel;
  cameByNext: boolean;
  onNext: (next: Parcel) => void;
  onShowOnMap?: () => void;
  onClose: () => void;
}

/** What the sheet holds for one parcel. */
export function ParcelPage({ undoable, next, cameByNext, onNext, onShowOnMap, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const { parcel, sync } = props;
  const { actor, isOwner } = useProject(parcel.projectId);
  const actions = useParcelActions(props);
  const { control, asking } = actions;
  const isFinished = !isUnfinished(parcel.status);
  const [firstStatus] = useState(parcel.status);
  const wasCompletedHere = firstStatus !== 'completed' && parcel.completedBy === actor.userId;

  // One's own refused completion already has its card.
  const warned = sync.review && parcel.reportedBy === actor.userId ? { ...parcel, ...unreported } : parcel;
  const warnings = !!(warned.caution ?? warned.reportedAt) && <Warnings parcel={warned} />;
  const wayBack = <WayBack parcel={parcel} sync={sync} undoable={undoable} actions={actions} />;
  const reasonButtons = asking && (
    <>
      <Button variant="outline" label={t('common.cancel')} onPress={actions.cancel} className="flex-1" />
      <Button label={t('common.save')} onPress={() => actions.record(asking)} className="flex-1" />
    </>
  );
  const finishedButtons = isFinished && (
    <>
      {wayBack}
      {next && <NextButton from={parcel} next={next} onPress={() => onNext(next)} />}
    </>
  );

  const footer = (
    <>
      <FailureNotice failure={actions.failure} />
      <Settling watch={`${isFinished} ${asking}`} firstMs={OPENING_MS} className="gap-2">
        {asking && <ReasonField control={control} status={asking} />}
        <NoteField
          control={control}
          isOptional={!isFinished}
          onSave={asking ? undefined : actions.saveNote}
        />
      </Settling>
      <StatusActions
        parcel={parcel}
        actor={actor}
        onChoose={actions.choose}
        wayBack={wayBack}
        instead={reasonButtons ?? finishedButtons}
        lowerRowMs={cameByNext ? SETTLE_MS : OPENING_MS}
      />
    </>
  );

  const status = (
    <View aria-live="polite" testID="sheet-status">
      <StatusBadge status={parcel.status} />
    </View>
  );

  return (
    <SheetPage
      title={parcelTitle(parcel)}
      badge={status}
      actions={isOwner && <OwnerMenu parcel={parcel} />}
      // Out of the scrolling part, so that nobody reaches Complete without passing them.
      pinned={!isFinished && !asking && warnings}
      footer={footer}
      onClose={onClose}
    >
      <Settling watch={`${asking} ${sync.review?.id}`} firstMs={OPENING_MS} className="gap-1">
        {sync.review && <ReviewCard review={sync.review} withinParcel />}
        {actions.wasOvertaken && <Notice kind="warning" message={t('failures.stale_version')} />}
        {asking ? (
          <ReasonPresets control={control} status={asking} />
        ) : (
          <>
            <ParcelFacts parcel={parcel} />
            {isFinished && warnings}
            <WorkRecord parcel={parcel} isUnsent={sync.unsent !== null} onShowOnMap={onShowOnMap} />
            {wasCompletedHere && <AircraftReminder />}
          </>
        )}
      </Settling>
    </SheetPage>
  );
}
