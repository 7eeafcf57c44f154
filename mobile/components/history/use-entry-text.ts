import { parcelTitle, type HistoryEntry } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';

/** An entry in words: who did it, to which parcel, and a line for each further fact. */
export function useEntryText(entry: HistoryEntry) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useProject(entry.projectId);
  const { action, parcelCode, count, reason, note, aircraftId, completedAt } = entry;

  if (action === 'restore') {
    const details = [t('history.restoredFrom', { time: format.dayAndClock(entry.clientTime) })];
    return { author: t('history.server'), time: format.dayAndClock(entry.serverTime), parcel: null, details };
  }

  const name = entry.subjectDeleted
    ? t('common.deletedAccount')
    : (nameOf(entry.subjectId) ?? entry.subjectName);
  const counted =
    count !== null && !parcelCode && t(action === 'export' ? 'history.rows' : 'common.parcels', { count });
  const details = [
    name && completedAt
      ? t('history.sprayedBy', { name, time: format.dayAndClock(completedAt) })
      : [counted, name ?? (action === 'assign' && t('history.nobody'))].filter(Boolean).join(' → '),
    action === 'refused_completion' && t(entry.fromStatus ? 'history.notApplied' : 'history.parcelWasGone'),
    reason && t('history.reason', { text: reason }),
    note && (action === 'note' ? note : t('history.note', { text: note })),
    aircraftId && t('history.aircraft', { aircraftId }),
    entry.timeAdjusted && t('history.timeAdjusted'),
  ];
  return {
    author: nameOf(entry.userId) ?? entry.userName ?? t('common.deletedAccount'),
    time: format.dayAndClock(entry.clientTime),
    parcel: parcelCode && parcelTitle({ code: parcelCode, address: entry.parcelAddress }),
    details: details.filter((line): line is string => !!line),
  };
}
