import type { Report } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FailureNotice, IconButton, SectionTitle, Text } from '@/components/common';
import { useServerQuery } from '@/hooks/use-server';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

interface Props {
  projectId: string;
  onShare: (report: Report) => unknown;
}

export function EarlierReports({ projectId, onShare }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, failure, refresh } = useServerQuery('listReports', { projectId });
  if (!data?.reports.length) return <FailureNotice failure={failure} onRetry={refresh} />;
  return (
    <View className="gap-2.5">
      <SectionTitle title={t('report.earlier')} count={data.reports.length} />
      {data.reports.map((report) => {
        const period = format.dayRange(report.periodStart, report.periodEnd);
        return (
          <Card key={report.id} muted className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text bold>{period}</Text>
              <Text variant="detail" tone="secondary">
                {`${t('common.parcels', { count: report.parcelCount })} · ${format.squareMetres(report.totalAreaM2)}`}
              </Text>
              <Text variant="detail" tone="secondary">
                {dotted(
                  report.pesticide,
                  t('report.dose', { dose: report.doseLPerHa }),
                  report.aircraftFlown,
                  report.operatorRegNo,
                )}
              </Text>
              <Text variant="detail" tone="secondary">
                {t('report.madeAt', { time: format.dayAndClock(report.createdAt) })}
              </Text>
            </View>
            <IconButton
              icon="download"
              label={t('report.download', { period })}
              onPress={() => onShare(report)}
            />
          </Card>
        );
      })}
    </View>
  );
}
