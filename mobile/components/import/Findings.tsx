import { groupBy, importNotices, type ImportChange, type ImportResult, type RowError } from '@pestwork/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, SectionTitle, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { ChangedRow } from './ChangedRow';

const MOST_NAMED = 10;

export const firstFew = (items: readonly (string | number)[]) =>
  items.slice(0, MOST_NAMED).join(', ') + (items.length > MOST_NAMED ? ' …' : '');

export function Counts({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = { created: result.created, updated: result.updated, refused: result.errors.length };
  return (
    <Card className="gap-2">
      <View className="flex-row">
        {(['created', 'updated', 'refused'] as const).map((kind) => {
          const [label, count] = [t(`import.counts.${kind}`), format.number(counts[kind])];
          return (
            <View
              key={kind}
              accessible
              role="img"
              aria-label={`${label} ${count}`}
              className="flex-1 items-center"
            >
              <Text variant="display" tone={kind === 'refused' && counts.refused > 0 ? 'danger' : 'ink'}>
                {count}
              </Text>
              <Text variant="detail" tone="secondary" className="text-center">
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      {result.totalAreaM2 > 0 && (
        <Text bold className="text-center">
          {t('import.totalArea', { area: format.areaWithPyeong(result.totalAreaM2) })}
        </Text>
      )}
      {result.skipped > 0 && (
        <Text variant="label" tone="secondary" className="text-center">
          {t('import.skipped', { count: result.skipped })}
        </Text>
      )}
    </Card>
  );
}

export function Warnings({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const byKind = groupBy(result.notices, ({ kind }) => kind);
  return importNotices.map((kind) => {
    const codes = byKind
      .get(kind)
      ?.map(({ title, parcelCode, otherCode }) => (otherCode ? `${parcelCode} (${otherCode})` : title));
    if (!codes) return null;
    const parcels = t('common.parcels', { count: codes.length });
    return (
      <Notice
        key={kind}
        kind="warning"
        message={t(`import.notices.${kind}`, { parcels, codes: firstFew(codes) })}
      />
    );
  });
}

function RefusedRow({ error: { row, field, value, code, limit, otherRow, other } }: { error: RowError }) {
  const { t } = useTranslation();
  const cause = t([`import.problems.${code}`, `problems.${code}`], {
    limit,
    otherRow,
    other,
    defaultValue: code,
  });
  return (
    <View className="mt-2 gap-0.5 rounded-xl bg-danger-tint p-3">
      <Text bold numberOfLines={2}>
        {`${t('import.row', { row })} · ${t(`import.fields.${field}`)}`}
        {!!value && <Text>{` “${value}”`}</Text>}
      </Text>
      <Text variant="detail" tone="danger">
        {cause}
      </Text>
    </View>
  );
}

interface Props {
  errors: RowError[];
  changes?: ImportChange[];
  /** How many parcels change, which may be more than are listed. */
  changed?: number;
  above: ReactElement;
  below?: ReactElement;
}

/** Every refused row and every change, which may be thousands, between a step's other content. */
export function RowFindings({ errors, changes = [], changed = 0, above, below }: Props) {
  const { t } = useTranslation();
  const changesTitle =
    changed > changes.length ? t('import.firstChanges', { listed: changes.length }) : t('import.changes');
  const items = [
    ...(errors.length > 0 ? [{ heading: t('import.refusedRows'), count: errors.length }, ...errors] : []),
    ...(changed > 0 ? [{ heading: changesTitle, count: changed }, ...changes] : []),
  ];

  function renderItem({ item }: { item: (typeof items)[number] }) {
    if ('values' in item) return <ChangedRow change={item} />;
    if ('row' in item) return <RefusedRow error={item} />;
    return (
      <View className="pt-4">
        <SectionTitle title={item.heading} count={item.count} />
      </View>
    );
  }

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => ('row' in item ? String(item.row) : item.heading)}
      renderItem={renderItem}
      contentContainerStyle={{ padding: 16, paddingTop: 8 }}
      ListHeaderComponent={<View className="gap-4">{above}</View>}
      ListFooterComponent={below}
    />
  );
}
