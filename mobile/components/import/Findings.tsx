import { groupBy, importNotices, type ImportResult, type RowError } from '@pestwork/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, SectionTitle, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';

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
    const codes = byKind.get(kind)?.map(({ parcelCode }) => parcelCode);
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

function RefusedRow({ error: { row, field, value, code, limit, otherRow } }: { error: RowError }) {
  const { t } = useTranslation();
  const cause = t([`import.problems.${code}`, `problems.${code}`], { limit, otherRow, defaultValue: code });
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
  above: ReactElement;
  below?: ReactElement;
}

/** Every refused row, which may be thousands, between a step's other content. */
export function RefusedRows({ errors, above, below }: Props) {
  const { t } = useTranslation();
  return (
    <FlashList
      tabIndex={0}
      data={errors}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <RefusedRow error={item} />}
      contentContainerStyle={{ padding: 16, paddingTop: 8 }}
      ListHeaderComponent={
        <View className="gap-4">
          {above}
          {errors.length > 0 && <SectionTitle title={t('import.refusedRows')} count={errors.length} />}
        </View>
      }
      ListFooterComponent={below}
    />
  );
}
