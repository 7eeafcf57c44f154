import { groupBy, sumAreaM2 } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice, PickerSheet, Text, useToast } from '@/components/common';
import { useParcels } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { failureText } from '@/i18n/messages';
import { useFormat } from '@/i18n/use-format';
import { useWorkloadText } from './use-workload-text';

interface Props {
  projectId: string;
  parcelIds: readonly string[];
  visible?: boolean;
  title?: string;
  onClose: () => void;
  onAssigned?: () => void;
}

/** Asks who gets these parcels, and assigns them. */
export function AssigneePicker({ visible = true, ...props }: Props) {
  return visible && <OpenPicker {...props} />;
}

function OpenPicker({ projectId, parcelIds, title, onClose, onAssigned }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { members, nameOf } = useProject(projectId);
  const { view } = useParcels(projectId);
  const workloadOf = useWorkloadText(view);
  const { send, failure, isBusy } = useServerCall('assignShares');

  const parcels = parcelIds.flatMap((id) => view?.find(id) ?? []);
  const holders = [...groupBy(parcels, (parcel) => parcel.assigneeId)];
  const soleHolder = holders.length === 1 ? holders[0]?.[0] : undefined;

  async function undo() {
    const shares = holders.map(([assigneeId, held]) => ({ assigneeId, parcelIds: held.map(({ id }) => id) }));
    const result = await send({ projectId, body: { shares } });
    if (!result.ok) toast({ kind: 'problem', message: failureText(t, result.failure) });
  }

  async function assignTo(assigneeId: string | null) {
    if (isBusy) return;
    if (assigneeId === soleHolder) return onClose();
    const shares = [{ assigneeId, parcelIds: parcels.map(({ id }) => id) }];
    if (!(await send({ projectId, body: { shares } })).ok) return;
    const outcome = assigneeId ? 'assignment.assigned' : 'assignment.unassigned';
    toast({
      message: t(outcome, { count: parcels.length, name: nameOf(assigneeId) }),
      action: parcels.length > 1 ? { label: t('assignment.undo'), onPress: () => void undo() } : undefined,
    });
    onAssigned?.();
    onClose();
  }

  const options = [
    ...members.map(({ userId, displayName }) => ({
      value: userId,
      label: displayName,
      detail: workloadOf(userId),
    })),
    { value: null, label: t('assignment.nobody'), detail: t('assignment.nobodyDetail') },
  ];
  return (
    <PickerSheet
      title={title ?? t('assignment.title', { count: parcels.length })}
      options={options}
      value={soleHolder}
      onPick={assignTo}
      onClose={onClose}
    >
      <Text variant="detail" tone="secondary">
        {t('common.parcels', { count: parcels.length })} · {format.areaWithPyeong(sumAreaM2(parcels))}
      </Text>
      <ConnectionNotice failure={failure} />
    </PickerSheet>
  );
}
