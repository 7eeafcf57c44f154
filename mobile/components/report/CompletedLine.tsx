import { parcelTitle, type ReportLine } from '@pestwork/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { ReportFormState } from './use-report-form';

/** One row as the report will have it, following the header fields as they are typed. */
export function CompletedLine({
  line,
  control,
}: {
  line: ReportLine;
  control: ReportFormState['form']['control'];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [pesticide, aircraftId] = useWatch({ control, name: ['pesticide', 'aircraftId'] });
  const facts = [
    format.dayAndClock(line.completedAt),
    line.workerName ?? t('common.deletedAccount'),
    pesticide,
    line.aircraftId ?? aircraftId,
  ];
  return (
    <View className="border-b border-track py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text bold className="shrink">
          {parcelTitle(line)}
        </Text>
        <Text variant="detail">{format.parcelArea(line.areaM2)}</Text>
      </View>
      <Text variant="detail" tone="secondary">
        {dotted(...facts)}
      </Text>
    </View>
  );
}
