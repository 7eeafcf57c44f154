import { statuses, type Status } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Pill, PillChoice, SectionTitle, Sheet, StatusIcon } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useAssigneeLabel } from './use-assignee-label';
import type { FilteredParcels } from './use-filtered-parcels';

export function FilterSheet({ filtered, onClose }: { filtered: FilteredParcels; onClose: () => void }) {
  const { t } = useTranslation();
  const { projectId, filter, shown, byStatus, byAssignee, change, clear } = filtered;
  const { members } = useProject(projectId);
  const labelOf = useAssigneeLabel(projectId);
  const assignees = ['all', ...members.map(({ userId }) => userId), 'unassigned'];

  const toggle = (toggled: Status) =>
    change({
      statuses: statuses.filter((status) => filter.statuses.includes(status) !== (status === toggled)),
    });

  return (
    <Sheet
      title={t('parcelFilter.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('parcelFilter.show', { count: shown.length })} onPress={onClose} />
          <Button variant="link" size="small" label={t('parcelFilter.clear')} onPress={clear} />
        </>
      }
    >
      <SectionTitle title={t('parcelFilter.status')} />
      <View className="flex-row flex-wrap gap-2">
        {statuses.map((status) => (
          <Pill
            key={status}
            role="checkbox"
            leading={<StatusIcon status={status} />}
            label={t(`status.${status}`)}
            count={byStatus[status]}
            selected={filter.statuses.includes(status)}
            onPress={() => toggle(status)}
          />
        ))}
      </View>
      <SectionTitle title={t('parcelFilter.assignee')} />
      <PillChoice
        label={t('parcelFilter.assignee')}
        options={assignees.map((value) => ({
          value,
          label: labelOf(value),
          count: byAssignee.get(value) ?? 0,
        }))}
        value={filter.assignee}
        onChange={(assignee) => change({ assignee })}
      />
    </Sheet>
  );
}
