import {
  historyFileEndpoints,
  importEndpoints,
  reportEndpoints,
  type CallOf,
  type Endpoint,
  type HistoryFilter,
  type Report,
  type ReportHeader,
  type ReportSummary,
} from '@pestwork/core';
import type { AnyCall } from '@/services/api/api-client';
import { toFailure } from '@/services/failure';
import { shareFile } from '@/services/files/share-file';
import { downloadFile, uploadList, type ListUpload } from '@/services/files/transfers';
import { signedInAccount, type AppThunk, type StoreContext } from './context';
import { openTransport, refreshAfterWrite, serverApi } from './server';

export const sendParcelList =
  (upload: ListUpload): AppThunk<ReturnType<typeof uploadList>> =>
  async (dispatch) => {
    const result = await uploadList(dispatch(openTransport()), upload);
    if (upload.commit) await dispatch(refreshAfterWrite(upload.projectId));
    return result;
  };

const shareWorkbook =
  (endpoint: Endpoint, call: AnyCall): AppThunk =>
  async (dispatch) =>
    shareFile(await downloadFile(dispatch(openTransport()), endpoint, call));

export const shareImportTemplate = () => shareWorkbook(importEndpoints.readImportTemplate, {});

export const shareHistory =
  (projectId: string, query: HistoryFilter = {}): AppThunk =>
  async (dispatch) => {
    await dispatch(shareWorkbook(historyFileEndpoints.exportHistory, { projectId, query }));
    void dispatch(refreshAfterWrite());
  };

export const shareReport = ({ id, projectId }: Report) =>
  shareWorkbook(reportEndpoints.readReportFile, { reportId: id, projectId });

export const createReport =
  (projectId: string, body: ReportHeader): AppThunk<Promise<Report>> =>
  async (dispatch) => {
    const { data } = await dispatch(openTransport())(reportEndpoints.createReport, { projectId, body });
    void dispatch(refreshAfterWrite());
    return (data as { report: Report }).report;
  };

const readFrom =
  <Reply>(endpoint: Endpoint) =>
  async (call: AnyCall, { extra }: { extra: unknown }) => {
    try {
      return { data: (await signedInAccount(extra as StoreContext).transport(endpoint, call)).data as Reply };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };

export const { useReportSummaryQuery, useReportsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    reportSummary: build.query<ReportSummary, CallOf<typeof reportEndpoints.readReportSummary>>({
      queryFn: readFrom<ReportSummary>(reportEndpoints.readReportSummary),
      // The form takes its defaults from the first answer, so that must never be an old one.
      keepUnusedDataFor: 0,
      providesTags: ['server'],
    }),
    reports: build.query<{ reports: Report[] }, { projectId: string }>({
      queryFn: readFrom<{ reports: Report[] }>(reportEndpoints.listReports),
      providesTags: ['server'],
    }),
  }),
});
