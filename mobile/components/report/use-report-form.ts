import { zodResolver } from '@hookform/resolvers/zod';
import {
  readNumber,
  reportHeaderSchema,
  reportPeriodSchema,
  type Report,
  type ReportHeader,
  type ReportSummary,
} from '@pestwork/core';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useServerCall, useServerQuery } from '@/hooks/use-server';
import { useShareWorkbook } from '@/hooks/use-workbooks';
import { newId } from '@/services/new-id';

export const headerFields = ['operatorRegNo', 'aircraftId', 'pesticide', 'doseLPerHa'] as const;

/** No dose needs a thousands separator, so `1,500` is more likely 1.5 written with a comma. */
const readDose = (typed: string) => (/[,，]/.test(typed) ? NaN : readNumber(typed));

const formSchema = z
  .record(z.enum(['periodStart', 'periodEnd', ...headerFields]), z.string())
  .transform((typed): unknown => ({ ...typed, doseLPerHa: readDose(typed.doseLPerHa) }))
  .pipe(reportHeaderSchema);

export type SummaryQuery = ReturnType<typeof useServerQuery<'readReportSummary'>>;

/** `whole` reads the default period. Its first answer, `initial`, brings the prefilled fields. */
export function useReportForm(projectId: string, whole: SummaryQuery, initial: ReportSummary) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      periodStart: initial.periodStart,
      periodEnd: initial.periodEnd,
      ...Object.fromEntries(headerFields.map((name) => [name, String(initial.prefill[name] ?? '')])),
    },
  });

  const [periodStart, periodEnd] = useWatch({ control: form.control, name: ['periodStart', 'periodEnd'] });
  const isDefault = periodStart === initial.periodStart && periodEnd === initial.periodEnd;
  const period = reportPeriodSchema.safeParse({ periodStart, periodEnd });
  const chosen = useServerQuery(
    'readReportSummary',
    { projectId, query: period.data },
    { skip: isDefault || !period.success },
  );
  const { data: summary, failure: summaryFailure, refresh: reloadSummary } = isDefault ? whole : chosen;

  const filing = useServerCall('createReport');
  const checking = useServerCall('readReportSummary');
  const sharing = useShareWorkbook('readReportFile');
  const share = ({ id }: Report) => sharing.share({ reportId: id });
  const { clearFailure } = filing;
  useEffect(() => clearFailure(), [clearFailure, periodStart, periodEnd]);

  // Kept until the file has arrived, so that trying again files the same content only once.
  const unfinished = useRef<{ content: string; requestId: string; isFiled?: boolean }>(null);

  async function hasWorkMoved({ fingerprint }: ReportSummary) {
    const latest = await checking.send({ projectId, query: period.data });
    return latest.ok && latest.value.fingerprint !== fingerprint;
  }

  async function file(header: ReportHeader) {
    if (!summary) return reloadSummary().then(() => undefined);
    const body = { ...header, fingerprint: summary.fingerprint };
    const content = JSON.stringify(body);
    const last = unfinished.current;
    const isRepeat = last?.content === content && !(last.isFiled && (await hasWorkMoved(summary)));
    const request = (unfinished.current = isRepeat ? last : { content, requestId: newId() });

    sharing.clearFailure();
    const filed = await filing.send({
      projectId,
      body: { ...body, requestId: request.requestId },
    });
    if (!filed.ok && filed.failure.code === 'summary_outdated') await reloadSummary();
    request.isFiled ||= filed.ok;
    return filed.ok ? filed.value.report : undefined;
  }

  const generate = (onDone: () => void) =>
    form.handleSubmit(async (header) => {
      const report = await file(header);
      if (!report) return;
      form.reset(form.getValues());
      if (!(await share(report)).ok) return;
      unfinished.current = null;
      onDone();
    })();

  return {
    form,
    periodIssue: period.error?.issues[0],
    summary,
    summaryFailure,
    reloadSummary,
    failure: sharing.failure ?? filing.failure,
    generate,
    share,
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
