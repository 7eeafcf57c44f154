import type { ImportChange } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

export function ChangedRow({ change: { row, title, values } }: { change: ImportChange }) {
  const { t } = useTranslation();
  const format = useFormat();

  function describe({ field, from, to }: ImportChange['values'][number]) {
    if (field === 'polygon') return t(from ? 'import.outlineReplaced' : 'import.outlineAdded');
    return [from, to]
      .map((value) => (field === 'area' ? format.squareMetres(Number(value)) : (value ?? t('import.blank'))))
      .join(' → ')
      .replaceAll('\n', ' / ');
  }

  return (
    <View className="gap-0.5 border-b border-track py-2">
      <Text bold>{dotted(t('import.row', { row }), title)}</Text>
      {values.map((value) => (
        <Text key={value.field} variant="detail">
          {`${t(`import.fields.${value.field}`)}: ${describe(value)}`}
        </Text>
      ))}
    </View>
  );
}
