import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FailureNotice, FormDateField, Notice, Skeleton, Text } from '@/components/common';
import { problemText } from '@/i18n/messages';
import { useFormat } from '@/i18n/use-format';
import type { ReportFormState } from './use-report-form';

function Totals({ periodIssue, summary, summaryFailure, reloadSummary }: ReportFormState) {
  const { t } = useTranslation();
  const format = useFormat();
  if (periodIssue) return <Notice kind="danger" message={problemText(t, periodIssue.message)} />;
  if (!summary)
    return summaryFailure ? (
      <FailureNotice failure={summaryFailure} onRetry={reloadSummary} />
    ) : (
      <Skeleton rows={1} rowHeight={88} />
    );
  return (
    <Card muted={summary.parcelCount === 0} className="gap-0.5">
      <Text variant="label">{t('report.completedInPeriod')}</Text>
      <Text variant="title" testID="report-total">
        {format.squareMetres(summary.totalAreaM2)}
      </Text>
      <Text variant="detail" tone="secondary">
        {summary.parcelCount === 0
          ? t('report.nothing')
          : `${t('common.parcels', { count: summary.parcelCount })} · ${format.pyeong(summary.totalAreaM2)}`}
      </Text>
      {summary.outsidePeriod > 0 && (
        <Text variant="detail" tone="warning">
          {t('report.outside', { count: summary.outsidePeriod })}
        </Text>
      )}
    </Card>
  );
}

export function PeriodSummary(state: ReportFormState) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {(['periodStart', 'periodEnd'] as const).map((name) => (
          <View key={name} className="grow basis-[9.5rem]">
            <FormDateField control={state.form.control} name={name} label={t(`report.fields.${name}`)} />
          </View>
        ))}
      </View>
      <Totals {...state} />
    </>
  );
}
