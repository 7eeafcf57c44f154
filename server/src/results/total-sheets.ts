import {
  fromM2,
  groupings,
  leftToDo,
  progressBy,
  progressOf,
  type Grouping,
  type GroupProgress,
  type Progress,
} from '@pestwork/core';
import { numberFormats } from '../spreadsheets/cells';
import { listColumns, TOTAL } from '../spreadsheets/labels';
import { tableSheet, type TableColumn } from '../spreadsheets/write-table';
import type { NameOf } from './parcel-columns';
import type { ResultParcel } from './queries';

type Group = GroupProgress<ResultParcel>;

function amountColumns(
  korean: string,
  english: string,
  of: (progress: Progress) => { count: number; areaM2: number },
): TableColumn<Progress>[] {
  return [
    {
      heading: [`${korean} 필지`, english],
      width: 11,
      format: numberFormats.count,
      value: (progress) => of(progress).count,
    },
    {
      heading: [`${korean}(㎡)`, `${english} (m²)`],
      width: 16,
      format: numberFormats.amount,
      value: (progress) => of(progress).areaM2,
    },
    {
      heading: [`${korean}(평)`, `${english} (pyeong)`],
      width: 19,
      format: numberFormats.pyeong,
      value: (progress) => fromM2(of(progress).areaM2, 'pyeong'),
    },
  ];
}

const figureColumns: TableColumn<Progress>[] = [
  ...amountColumns('완료', 'Completed', ({ byStatus }) => byStatus.completed),
  ...amountColumns('미완료', 'Left', leftToDo),
  ...amountColumns('제외', 'Excluded', ({ byStatus }) => byStatus.excluded),
  ...amountColumns('전체', 'All', ({ parcelCount, totalAreaM2 }) => ({
    count: parcelCount,
    areaM2: totalAreaM2,
  })),
  {
    heading: ['진행률', 'Progress'],
    width: 10,
    format: numberFormats.percent,
    value: ({ targetAreaM2, percentCompleted }) => (targetAreaM2 > 0 ? percentCompleted / 100 : null),
  },
];

const sheetsBy = (nameOf: NameOf): Record<Grouping, { name: string; labels: TableColumn<Group>[] }> => ({
  pilot: {
    name: '방제자별 By pilot',
    labels: [
      { heading: ['방제자', 'Pilot'], width: 24, value: ({ key }) => nameOf(key) ?? '미배정 Unassigned' },
    ],
  },
  village: {
    name: '리별 By village',
    labels: [{ heading: ['리', 'Village'], width: 24, value: ({ name }) => name ?? '리 없음 No village' }],
  },
  grower: {
    name: '농가별 By grower',
    labels: [
      { ...listColumns.grower, width: 24, value: ({ name }) => name ?? '농가 없음 No grower' },
      { ...listColumns.growerPhone, value: ({ phone }) => phone ?? null },
    ],
  },
  day: {
    name: '일자별 By day',
    labels: [
      {
        heading: ['방제일', 'Day'],
        width: 24,
        format: numberFormats.day,
        value: ({ key }) => (key ? new Date(key) : '미방제 Not sprayed'),
      },
    ],
  },
});

/** The rows of Home's four views, each over the project's own total. */
export function totalSheets(parcels: readonly ResultParcel[], nameOf: NameOf) {
  const whole = progressOf(parcels);
  return groupings.map((by) => {
    const { name, labels } = sheetsBy(nameOf)[by];
    const figures = figureColumns.map((column): TableColumn<Group> => ({
      ...column,
      align: 'right',
      value: ({ progress }) => column.value(progress),
    }));
    const inOrder = (a: Group, b: Group) =>
      by === 'pilot' && a.key && b.key ? String(nameOf(a.key)).localeCompare(String(nameOf(b.key))) : 0;
    return tableSheet({
      name,
      columns: [...labels, ...figures],
      frozenColumns: 1,
      batches: () => [progressBy(by, parcels).sort(inOrder)],
      total: [
        ...labels.map((_, at) => (at === 0 ? TOTAL : null)),
        ...figureColumns.map(({ value }) => value(whole)),
      ],
    });
  });
}
