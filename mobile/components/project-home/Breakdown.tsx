import { groupings, isUnfinished, leftToDo, phoneDigits, type Grouping } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import {
  Button,
  FailureNotice,
  IconButton,
  PillChoice,
  SearchBox,
  Text,
  textFilter,
} from '@/components/common';
import { useProgress } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { useShowParcels } from '@/hooks/use-work-view';
import { useShareResultList } from '@/hooks/use-workbooks';
import { ProgressRow } from './ProgressRow';
import type { SectionProps } from './section-props';
import { useBreakdownRows, type BreakdownRow } from './use-breakdown-rows';
import { useShowMore } from './use-show-more';

const ROWS_AT_A_TIME = 12;

/** Progress by team, village, grower or day. */
export const Breakdown = memo(function Breakdown({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const [chosen, choose] = useState<Grouping>('pilot');
  const by = useDeferredValue(chosen);
  const results = useShareResultList(project.id);
  const hasParcels = view.parcels.length > 0;
  return (
    <View className="gap-2">
      {hasParcels && (
        <PillChoice
          label={t('breakdown.title')}
          options={groupings.map((value) => ({ value, label: t(`breakdown.by.${value}`) }))}
          value={chosen}
          onChange={choose}
        />
      )}
      <Rows key={by} project={project} view={view} by={by} />
      {hasParcels && project.role === 'owner' && (
        <Button
          variant="link"
          size="small"
          icon="file-excel-outline"
          label={t('projectHome.resultList')}
          onPress={results.share}
        />
      )}
      <FailureNotice failure={results.failure} />
    </View>
  );
});

const hasWorkLeft = (row: BreakdownRow) => leftToDo(row.progress).count > 0;

const Rows = memo(function Rows({ project, view, by }: SectionProps & { by: Grouping }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = project.id;
  const { members, isOwner } = useProject(projectId);
  const showParcels = useShowParcels(projectId);
  const whole = useProgress(view);
  const rows = useBreakdownRows({ project, view }, by);
  const [typed, setTyped] = useState('');
  const [assigning, setAssigning] = useState<BreakdownRow | null>(null);

  const matches = textFilter(typed);
  const found = typed
    ? rows.filter(({ name, detail, phone }) => matches(name, detail, phone && phoneDigits(phone)))
    : rows;
  const { shown, moreButton } = useShowMore(found, ROWS_AT_A_TIME);
  const isShared = project.type === 'joint' || members.length > 1;
  const offersAssigning = isOwner && isShared && rows.some(hasWorkLeft);
  const assignLabel = ({ key, name }: BreakdownRow) =>
    by !== 'pilot'
      ? t('breakdown.assign', { name })
      : key
        ? t('teamProgress.handOver', { name })
        : t('teamProgress.restTitle');

  return (
    <View className="gap-1">
      {(rows.length > ROWS_AT_A_TIME || !!typed) && (
        <SearchBox
          label={t(by === 'grower' ? 'breakdown.findGrower' : 'common.search')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {shown.map((row) => (
        <View key={row.key} className="flex-row items-center gap-1">
          <ProgressRow
            row={row}
            by={by}
            whole={whole}
            isAlone={members.length === 1}
            onPress={() => showParcels(row.filter)}
          />
          {offersAssigning && (
            <IconButton
              variant="plain"
              icon="account-arrow-right-outline"
              label={assignLabel(row)}
              disabled={!hasWorkLeft(row)}
              onPress={() => setAssigning(row)}
            />
          )}
        </View>
      ))}
      {shown.length === 0 && (!!typed || by === 'day') && (
        <Text variant="detail" tone="secondary" className="py-3 text-center">
          {t(typed ? 'common.noMatches' : 'breakdown.noDays')}
        </Text>
      )}
      {moreButton}
      {assigning && (
        <AssigneePicker
          projectId={projectId}
          parcelIds={assigning.parcels.filter(({ status }) => isUnfinished(status)).map(({ id }) => id)}
          title={assignLabel(assigning)}
          onSplit={() => navigation.navigate('Split', { projectId, by, group: assigning.key })}
          onClose={() => setAssigning(null)}
        />
      )}
    </View>
  );
});
