import type { ReportSummary } from '@pestwork/core';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  ConnectionNotice,
  ErrorState,
  FormTextField,
  Header,
  Notice,
  Screen,
  SectionTitle,
  Skeleton,
  useLeaveGuard,
  useToast,
} from '@/components/common';
import type { Failure } from '@/services/failure';
import { useReportSummaryQuery } from '@/store/workbooks';
import { CompletedLine } from './CompletedLine';
import { EarlierReports } from './EarlierReports';
import { PeriodSummary } from './PeriodSummary';
import { headerFields, useReportForm } from './use-report-form';

function ReportForm({ projectId, initial }: { projectId: string; initial: ReportSummary }) {
  const { t } = useTranslation();
  const toast = useToast();
  const state = useReportForm(projectId, initial);
  const { control, formState } = state.form;
  const lines = (!state.periodIssue && state.summary?.lines) || [];
  const { leaveDialog } = useLeaveGuard(headerFields.some((name) => formState.dirtyFields[name]));
  const faulty = headerFields
    .filter((name) => formState.errors[name])
    .map((name) => t(`report.fields.${name}`));

  const footer = (
    <>
      {faulty.length > 0 ? (
        <Notice kind="danger" message={t('report.blocked', { fields: faulty.join(', ') })} />
      ) : (
        <ConnectionNotice failure={state.failure} />
      )}
      <Button
        icon="file-document-outline"
        label={t('report.generate')}
        onPress={() => state.generate(() => toast({ message: t('report.made') }))}
      />
    </>
  );

  const fields = (
    <View className="gap-4">
      <PeriodSummary {...state} />
      {headerFields.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`report.fields.${name}`)}
          hint={name === 'aircraftId' ? t('report.aircraftHint') : undefined}
          inputMode={name === 'doseLPerHa' ? 'decimal' : 'text'}
          autoCorrect={false}
        />
      ))}
      <EarlierReports projectId={projectId} onShare={state.share} />
      {lines.length > 0 && <SectionTitle title={t('report.parcels')} count={lines.length} />}
    </View>
  );

  return (
    <Screen layout="fill" header={<Header title={t('report.title')} />} footer={footer}>
      <FlashList
        data={lines}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <CompletedLine line={item} control={control} />}
        ListHeaderComponent={fields}
        contentContainerStyle={{ padding: 16, paddingTop: 8 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      {leaveDialog}
    </Screen>
  );
}

export function ReportScreen({ route }: RootScreenProps<'Report'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { data, error, refetch } = useReportSummaryQuery({ projectId });
  if (data) return <ReportForm projectId={projectId} initial={data} />;
  return (
    <Screen header={<Header title={t('report.title')} />}>
      {error ? (
        <ErrorState failure={error as Failure} onRetry={refetch} />
      ) : (
        <Skeleton rows={5} rowHeight={72} />
      )}
    </Screen>
  );
}
