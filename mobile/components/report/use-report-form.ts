import { zodResolver } from '@hookform/resolvers/zod';
import { reportHeaderSchema, reportPeriodSchema, type Report, type ReportSummary } from '@pestwork/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { readNumber } from '@/components/parcel-form/parcel-values';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/hooks/use-store';
import type { Failure } from '@/services/failure';
import { createReport, shareReport, useReportSummaryQuery } from '@/store/workbooks';

export const headerFields = ['operatorRegNo', 'aircraftId', 'pesticide', 'doseLPerHa'] as const;

const formSchema = z
  .record(z.enum(['periodStart', 'periodEnd', ...headerFields]), z.string())
  .transform((typed): unknown => ({
    ...typed,
    doseLPerHa: readNumber(typed.doseLPerHa),
  }))
  .pipe(reportHeaderSchema);

/** `initial` is the summary for the default period, which also brings the prefilled fields. */
export function useReportForm(projectId: string, initial: ReportSummary) {
  const dispatch = useAppDispatch();
  const { prefill } = initial;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      periodStart: initial.periodStart,
      periodEnd: initial.periodEnd,
      ...Object.fromEntries(headerFields.map((name) => [name, String(prefill[name] ?? '')])),
    },
  });

  const [periodStart, periodEnd] = useWatch({ control: form.control, name: ['periodStart', 'periodEnd'] });
  const isDefault = periodStart === initial.periodStart && periodEnd === initial.periodEnd;
  const period = reportPeriodSchema.safeParse({ periodStart, periodEnd });
  const chosen = useReportSummaryQuery(
    { projectId, query: period.data },
    { skip: isDefault || !period.success },
  );

  const { attempt, failure } = useAttempt();
  // Recorded, but its file did not arrive: trying again must not record it twice.
  const [undelivered, setUndelivered] = useState<{ header: string; report: Report }>();

  const generate = (onDone: () => void) =>
    form.handleSubmit((fields) =>
      attempt(async () => {
        const header = JSON.stringify(fields);
        const report =
          undelivered?.header === header
            ? undelivered.report
            : await dispatch(createReport(projectId, fields));
        setUndelivered({ header, report });
        form.reset(form.getValues());
        await dispatch(shareReport(report));
        setUndelivered(undefined);
        onDone();
      }),
    )();

  return {
    form,
    periodIssue: period.error?.issues[0],
    summary: isDefault ? initial : chosen.currentData,
    summaryFailure: chosen.error as Failure | undefined,
    reloadSummary: chosen.refetch,
    failure,
    generate,
    share: (report: Report) => attempt(() => dispatch(shareReport(report))),
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
