import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pill, StatusIcon } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { FilterSheet } from './FilterSheet';
import { useAssigneeLabel } from './use-assignee-label';
import type { FilteredParcels } from './use-filtered-parcels';

interface Props {
  filtered: FilteredParcels;
  /** For the map, which has no search box to show it in. */
  showText?: boolean;
}

export const FilterBar = memo(function FilterBar({ filtered, showText = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { projectId, filter, byAssignee, change } = filtered;
  const { actor } = useProject(projectId);
  const labelOf = useAssigneeLabel(projectId);
  const [isChoosing, setChoosing] = useState(false);

  const mainChoices = [actor.userId, 'all'];
  const narrowings = [
    !mainChoices.includes(filter.assignee) && { label: labelOf(filter.assignee), undo: { assignee: 'all' } },
    filter.completedOn !== null && {
      label: t('parcelFilter.completedOn', { day: format.shortDay(filter.completedOn) }),
      undo: { completedOn: null },
    },
    showText && filter.text.trim() !== '' && { label: `“${filter.text.trim()}”`, undo: { text: '' } },
  ].filter((narrowing) => narrowing !== false);

  return (
    <View pointerEvents="box-none" className="items-start gap-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="max-w-full grow-0">
        <View className="flex-row gap-1.5 px-3">
          <View role="radiogroup" aria-label={t('parcelFilter.assignee')} className="flex-row gap-1.5">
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
      {narrowings.length > 0 && (
        <View pointerEvents="box-none" className="max-w-full flex-row flex-wrap gap-1.5 px-3">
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
