import type { Download, EndpointName } from '@pestwork/core';
import type { ApiCall, ApiReply } from '@/services/api/api-client';
import { shareFile } from '@/services/files/share-file';
import type { AppThunk } from './context';
import { callServer } from './server';

export type WorkbookName = {
  [Name in EndpointName]: ApiReply<Name> extends Download ? Name : never;
}[EndpointName];

/** Downloads a workbook and hands it to the share sheet. */
export const shareWorkbook =
  <Name extends WorkbookName>(name: Name, call: ApiCall<Name>): AppThunk =>
  async (dispatch) =>
    shareFile(await dispatch(callServer(name, call)));
