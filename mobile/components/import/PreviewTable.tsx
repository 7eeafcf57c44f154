import type { ImportResult } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '@/components/common';

const NUMBER_WIDTH = 56;
const MOST_COLUMN_WIDTH = 220;

/** A Hangul letter is about twice as wide as a digit. */
const widthOf = (text: string) => 20 + text.replace(/[^ -~]/g, '##').length * 8;

export function PreviewTable({ result: { preview, errors } }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const headings = preview.columns.map(({ letter, heading }) => `${letter} · ${heading}`);
  const widths = headings.map((heading, index) =>
    Math.min(
      MOST_COLUMN_WIDTH,
      Math.max(widthOf(heading), ...preview.rows.map(({ cells }) => widthOf(cells[index] ?? ''))),
    ),
  );
  const refused = new Set(errors.map(({ row }) => row));

  const line = (label: string, cells: string[], look: 'heading' | 'plain' | 'refused') => (
    <View
      key={label}
      className={`flex-row items-center py-2 ${look === 'heading' ? 'bg-tint' : 'border-t border-track'} ${look === 'refused' ? 'bg-danger-tint' : ''}`}
    >
      <View className="flex-row items-center gap-1 pl-2" style={{ width: NUMBER_WIDTH * fontScale }}>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        {look === 'refused' && <Icon name="alert-circle" size={16} tone="danger" />}
      </View>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant="detail"
          bold={look === 'heading'}
          numberOfLines={1}
          className="px-2"
          style={{ width: (widths[index] ?? 0) * fontScale }}
        >
          {cell}
        </Text>
      ))}
    </View>
  );

  return (
    <View className="overflow-hidden rounded-xl border border-muted">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow">
          {line(t('import.rowHeading'), headings, 'heading')}
          {preview.rows.map(({ row, cells }) =>
            line(String(row), cells, refused.has(row) ? 'refused' : 'plain'),
          )}
        </View>
      </ScrollView>
    </View>
  );
}
