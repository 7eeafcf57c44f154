import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Notice, SectionTitle, SelectField, Text } from '@/components/common';
import { firstFew } from './Findings';
import { PreviewTable } from './PreviewTable';
import { StepFrame } from './StepFrame';
import type { StepProps } from './use-import';

const HEADER_ROWS_OFFERED = 50;

export function PreviewStep({ flow, result }: StepProps) {
  const { t } = useTranslation();
  const { preview, mapping, errors } = result;
  const headerRows = Array.from(
    { length: Math.max(HEADER_ROWS_OFFERED, mapping.headerRow) },
    (_, index) => index + 1,
  );
  const isEmpty = preview.rows.length === 0;
  return (
    <StepFrame
      flow={flow}
      back="file"
      next={{ label: t('common.next'), disabled: isEmpty, onPress: () => flow.goTo('columns') }}
    >
      <Text bold>{flow.list?.file.name}</Text>
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <SelectField
            label={t('import.sheet')}
            options={preview.sheets.map((name) => ({ value: name, label: name }))}
            value={mapping.sheet}
            onChange={(sheet) => void flow.relocate({ sheet })}
          />
        </View>
        <View className="flex-[2]">
          <SelectField
            label={t('import.headerRow')}
            options={headerRows.map((row) => ({ value: row, label: t('import.row', { row }) }))}
            value={mapping.headerRow}
            onChange={(headerRow) => void flow.relocate({ sheet: mapping.sheet, headerRow })}
          />
        </View>
      </View>
      {preview.otherLists.length > 0 && (
        <Notice kind="warning" message={t('import.otherLists', { names: preview.otherLists.join(', ') })} />
      )}
      {errors.length > 0 && (
        <Notice
          kind="warning"
          message={t('import.errorsAhead', {
            count: errors.length,
            rows: firstFew(errors.map(({ row }) => row)),
          })}
        />
      )}
      {isEmpty ? (
        <EmptyState icon="table-off" message={t('import.noRows')} />
      ) : (
        <>
          <SectionTitle title={t('import.firstRows')} count={preview.rows.length} />
          <PreviewTable result={result} />
        </>
      )}
    </StepFrame>
  );
}
