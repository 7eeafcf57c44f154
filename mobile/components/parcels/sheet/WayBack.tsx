import { isUnfinished, moveObstacle, parcelTitle, type Parcel } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/common';
import { GiveUpButton } from '@/components/sync-status/GiveUpButton';
import { useProject } from '@/hooks/use-projects';
import type { UndoableTap } from '@/hooks/use-record';
import type { ParcelSync } from '@/hooks/use-sync';
import { UndoButton } from './Undo';
import type { ParcelActions } from './use-parcel-actions';

interface Props {
  parcel: Parcel;
  sync: ParcelSync;
  undoable: UndoableTap | null;
  actions: ParcelActions;
}

/** The one button that takes a status back, by the least formal means that is still open to this person. */
export function WayBack({ parcel, sync, undoable, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, projectId, status } = parcel;
  const { actor, isOwner } = useProject(projectId);
  const [isAsking, setAsking] = useState(false);
  const className = isUnfinished(status) ? 'flex-1' : 'shrink grow';
  const button = (label: string, onPress: () => unknown, disabled = false) => (
    <Button variant="outline" label={label} onPress={onPress} disabled={disabled} className={className} />
  );

  if (status === 'pending') return null;
  if (undoable) return <UndoButton projectId={projectId} tap={undoable} className={className} />;
  if (sync.withdrawable)
    return <GiveUpButton how="withdraw" change={sync.withdrawable} className={className} />;
  if (isOwner) {
    return isUnfinished(status)
      ? button(t('correction.title'), () => navigation.navigate('Correction', { projectId, parcelIds: [id] }))
      : button(t('parcelSheet.action.pending'), () => actions.record('pending'));
  }

  const isOwnWork = parcel.updatedBy === actor.userId || parcel.completedBy === actor.userId;
  if (!isOwnWork && moveObstacle(parcel, 'pending', actor) === 'not_assignee') return null;
  return (
    <>
      {button(t(sync.resetAsked ? 'mistake.asked' : 'mistake.open'), () => setAsking(true), sync.resetAsked)}
      <ConfirmDialog
        visible={isAsking}
        icon="restore"
        title={t('mistake.title', { parcel: parcelTitle(parcel) })}
        message={t('mistake.message')}
        confirmLabel={t('mistake.confirm')}
        onConfirm={() => actions.askForReset().then(() => setAsking(false))}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
