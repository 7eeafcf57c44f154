import type { Grouping, Progress } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, PickerSheet, Pill } from '@/components/common';
import { useGroups, useProgress, useShares, type ParcelView } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { splitStatuses } from './split-plan';
import { useMemberOptions } from './use-member-options';

/** A row of Home, or with null the whole project. */
export type Scope = { by: Grouping; key: string | null } | null;

export const unassigned: Scope = { by: 'pilot', key: null };

/** The member whose rest is being split. */
export const giverOf = (scope: Scope) => (scope?.by === 'pilot' ? scope.key : null);

export const countToSplit = (progress: Progress | undefined) =>
  splitStatuses.reduce((sum, status) => sum + (progress?.byStatus[status].count ?? 0), 0);

export const useScopedGroup = (view: ParcelView, scope: Scope) =>
  useGroups(view, scope?.by ?? 'pilot').find(({ key }) => key === scope?.key);

interface Props {
  projectId: string;
  view: ParcelView;
  /** The row that Split was opened from. */
  opened: Scope;
  value: Scope;
  onChange: (scope: Scope) => void;
}

export function SplitScope({ projectId, view, opened, value, onChange }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useProject(projectId);
  const whole = useProgress(view);
  const shares = useShares(view);
  const row = useScopedGroup(view, opened);
  const memberOptions = useMemberOptions(projectId, view);
  const [isPicking, setPicking] = useState(false);
  const giver = giverOf(value);

  const pill = (label: string, scope: Scope, progress: Progress | undefined) => (
    <Pill
      label={label}
      count={countToSplit(progress)}
      selected={value?.by === scope?.by && value?.key === scope?.key}
      onPress={() => onChange(scope)}
    />
  );

  function pickGiver(key: string) {
    setPicking(false);
    onChange({ by: 'pilot', key });
  }

  return (
    <FieldFrame label={t('split.scope')} hint={t('split.scopeHint')}>
      <View role="radiogroup" aria-label={t('split.scope')} className="flex-row flex-wrap gap-2">
        {opened &&
          opened.by !== 'pilot' &&
          pill(row?.name ?? t(`breakdown.rest.${opened.by}`), opened, row?.progress)}
        {pill(t('split.unassigned'), unassigned, shares.get(null))}
        {pill(t('split.all'), null, whole)}
        <Pill
          label={giver ? t('split.restOf', { name: nameOf(giver) }) : t('split.oneMember')}
          count={giver ? countToSplit(shares.get(giver)) : undefined}
          trailingIcon="menu-down"
          selected={!!giver}
          onPress={() => setPicking(true)}
        />
      </View>
      {isPicking && (
        <PickerSheet
          title={t('split.oneMember')}
          options={memberOptions}
          value={giver ?? undefined}
          onPick={pickGiver}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
