import { logActions, type HistoryFilter } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerSheet, Pill } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { PeriodSheet } from './PeriodSheet';

interface Props {
  projectId: string;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

const filterNames = ['member', 'date', 'action'] as const;

export function HistoryFilters({ projectId, filter, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, formerMembers, nameOf } = useProject(projectId);
  const [open, setOpen] = useState<(typeof filterNames)[number]>();
  const close = () => setOpen(undefined);

  function pick(change: HistoryFilter) {
    onChange({ ...filter, ...change });
    close();
  }

  const { userId, action, from, to } = filter;
  const chosen = {
    member: userId && nameOf(userId),
    date: [...new Set([from, to])]
      .map((day) => (day ? format.shortDay(day) : ''))
      .join(' – ')
      .trim(),
    action: action && t(`history.actions.${action}`),
  };
  const all = { value: undefined, label: t('common.all') };
  const people = [...members, ...formerMembers];

  return (
    <View className="flex-row flex-wrap gap-1.5 px-3 pb-3">
      {filterNames.map((name) => (
        <Pill
          key={name}
          role="button"
          label={chosen[name] || t(`history.${name}`)}
          selected={!!chosen[name]}
          trailingIcon="menu-down"
          onPress={() => setOpen(name)}
        />
      ))}
      {open === 'member' && (
        <PickerSheet
          title={t('history.member')}
          options={[all, ...people.map((person) => ({ value: person.userId, label: person.displayName }))]}
          value={userId}
          onPick={(value) => pick({ userId: value })}
          onClose={close}
        />
      )}
      {open === 'date' && <PeriodSheet days={filter} onPick={pick} onClose={close} />}
      {open === 'action' && (
        <PickerSheet
          title={t('history.action')}
          options={[all, ...logActions.map((value) => ({ value, label: t(`history.actions.${value}`) }))]}
          value={action}
          onPick={(value) => pick({ action: value })}
          onClose={close}
        />
      )}
    </View>
  );
}
