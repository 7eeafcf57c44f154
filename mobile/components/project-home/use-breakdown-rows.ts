import {
  creditedTo,
  DELETED_PILOT,
  isUnfinished,
  progressOf,
  type Grouping,
  type GroupProgress,
  type Parcel,
} from '@pestwork/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups, useProgress } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import type { ParcelFilter } from '@/hooks/use-work-view';
import { useFormat } from '@/i18n/use-format';
import type { SectionProps } from './section-props';

export interface BreakdownRow extends Omit<GroupProgress<Parcel>, 'name'> {
  name: string;
  detail?: string | null;
  /** Only members have it. */
  online?: boolean;
  /** Shows its parcels on the Parcels tab. */
  filter: Partial<ParcelFilter>;
}

const noParcels = { parcels: [], progress: progressOf([]) };

/** Those who have what is left, or with nothing left, those who did it. */
function pilotsOf(parcels: Parcel[]) {
  const left = parcels.filter(({ status }) => isUnfinished(status));
  return [...new Set((left.length > 0 ? left : parcels).map(creditedTo))];
}

const doneShare = ({ progress }: BreakdownRow) =>
  progress.targetAreaM2 > 0 ? progress.percentCompleted : 100;

/** Members in their order, villages with the least done first, growers by name, and the latest day first. */
export function useBreakdownRows({ project, view }: SectionProps, by: Grouping) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, nameOf } = useProject(project.id);
  const groups = useGroups(view, by);
  const whole = useProgress(view);

  return useMemo((): BreakdownRow[] => {
    const rows = groups.map((group) => ({
      ...group,
      name: group.name ?? t(`breakdown.rest.${by}`),
      filter: by === 'pilot' ? { assignee: group.key ?? 'unassigned' } : { group: { by, key: group.key } },
    }));
    const counted = (row: BreakdownRow) => ({
      ...row,
      detail: t('common.parcels', { count: row.parcels.length }),
    });

    function team() {
      const present = members.map(({ userId, displayName, online }) => ({
        ...(rows.find(({ key }) => key === userId) ?? noParcels),
        key: userId,
        name: displayName,
        filter: { assignee: userId },
        online,
      }));
      const others = rows.filter(({ key }) => !members.some(({ userId }) => userId === key));
      // Someone who works alone assigns nothing, and has it all.
      if (project.type === 'individual' && present.length === 1 && others.every(({ key }) => key === null)) {
        const parcels = rows.flatMap((row) => row.parcels);
        return present.map((row) => ({ ...row, parcels, progress: whole, filter: {} }));
      }
      return [
        ...present,
        ...others.map((row) => {
          if (row.key === null) return counted(row);
          if (row.key === DELETED_PILOT) return { ...row, name: t('common.deletedAccount') };
          const name = nameOf(row.key);
          return { ...row, name: name ? t('teamProgress.former', { name }) : t('role.member') };
        }),
      ];
    }

    switch (by) {
      case 'pilot':
        return team();
      case 'village':
        return rows
          .map((row) => ({
            ...row,
            detail: pilotsOf(row.parcels)
              .flatMap((id) => nameOf(id) ?? [])
              .join(', '),
          }))
          .sort((a, b) => doneShare(a) - doneShare(b));
      case 'grower':
        return rows.map((row) => ({ ...row, detail: row.phone }));
      case 'day':
        return rows
          .flatMap((row) => (row.key ? counted({ ...row, name: format.shortDay(row.key) }) : []))
          .reverse();
    }
  }, [by, format, groups, members, nameOf, project.type, t, whole]);
}
