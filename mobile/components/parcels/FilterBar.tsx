import type { Grouping } from '@pestwork/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Pill, StatusIcon } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { FilterSheet } from './FilterSheet';
import { useAssigneeLabel } from './use-assignee-label';
import type { FilteredParcels } from './use-filtered-parcels';

interface Props {
  filtered: FilteredParcels;
  /** Adds a search button, for the map, where a standing search box would cover parcels. */
  onSearch?: () => void;
}

export const FilterBar = memo(function FilterBar({ filtered, onSearch }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { projectId, filter, byAssignee, groupName, change } = filtered;
  const { actor } = useProject(projectId);
  const labelOf = useAssigneeLabel(projectId);
  const [isChoosing, setChoosing] = useState(false);

  function groupLabel(by: Grouping) {
    if (by === 'pilot') return labelOf(groupName ?? 'unassigned');
    if (groupName === null) return t(`parcelFilter.without.${by}`);
    return by === 'day' ? t('parcelFilter.completedOn', { day: format.shortDay(groupName) }) : groupName;
  }

  const mainChoices = [actor.userId, 'all'];
  const narrowings = [
    !mainChoices.includes(filter.assignee) && { label: labelOf(filter.assignee), undo: { assignee: 'all' } },
    filter.group !== null && { label: groupLabel(filter.group.by), undo: { group: null } },
  ].filter((narrowing) => narrowing !== false);

  return (
    <View pointerEvents="box-none" className="gap-2">
      <View pointerEvents="box-none" className="flex-row items-start justify-between">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
        >
          <View className="flex-row gap-1 pl-3 pr-1">
            <View role="radiogroup" aria-label={t('parcelFilter.assignee')} className="flex-row gap-1">
              {mainChoices.map((assignee) => (
                <Pill
                  key={assignee}
                  label={labelOf(assignee)}
                  count={byAssignee.get(assignee) ?? 0}
                  selected={filter.assignee === assignee}
                  onPress={() => change({ assignee })}
                />
              ))}
            </View>
            <Pill
              role="button"
              label={t('parcelFilter.status')}
              leading={filter.statuses.map((status) => (
                <StatusIcon key={status} status={status} size={20} />
              ))}
              trailingIcon="menu-down"
              selected={filter.statuses.length > 0}
              onPress={() => setChoosing(true)}
            />
          </View>
        </ScrollView>
        {onSearch && (
          <IconButton
            variant="floating"
            icon="magnify"
            label={t('common.search')}
            onPress={onSearch}
            className="mr-3"
          />
        )}
      </View>
      {narrowings.length > 0 && (
        <View pointerEvents="box-none" className="flex-row flex-wrap gap-1 px-3">
          {narrowings.map(({ label, undo }) => (
            <Pill
              key={label}
              role="checkbox"
              selected
              label={label}
              trailingIcon="close"
              onPress={() => change(undo)}
            />
          ))}
        </View>
      )}
      {isChoosing && <FilterSheet filtered={filtered} onClose={() => setChoosing(false)} />}
    </View>
  );
});
