import type { ReportSummary } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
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
import { useServerQuery } from '@/hooks/use-server';
import { CompletedLine } from './CompletedLine';
import { EarlierReports } from './EarlierReports';
import { PeriodSummary } from './PeriodSummary';
import { headerFields, useReportForm, type SummaryQuery } from './use-report-form';

interface FormProps {
  projectId: string;
  whole: SummaryQuery;
  initial: ReportSummary;
}

function ReportForm({ projectId, whole, initial }: FormProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const state = useReportForm(projectId, whole, initial);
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
      {!!state.summary?.undecided && (
        <Notice
          kind="warning"
          message={t('report.undecided', { count: state.summary.undecided })}
          action={{
            label: t('report.decide'),
            onPress: () => navigation.navigate('ToDecide', { projectId }),
          }}
        />
      )}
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
  const whole = useServerQuery('readReportSummary', { projectId });
  // The form takes its defaults once, so they must not come from an earlier visit's answer.
  const [isCurrent, setCurrent] = useState(false);
  const { refresh } = whole;
  useEffect(() => void refresh().then(() => setCurrent(true)), [refresh]);

  if (whole.data && isCurrent) return <ReportForm projectId={projectId} whole={whole} initial={whole.data} />;
  return (
    <Screen header={<Header title={t('report.title')} />}>
      {whole.failure ? (
        <ErrorState failure={whole.failure} onRetry={refresh} />
      ) : (
        <Skeleton rows={5} rowHeight={72} />
      )}
    </Screen>
  );
}
