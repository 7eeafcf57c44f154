import { limits, WORKBOOK_TYPE } from '@pestwork/core';
import { phoneFiles } from '@/testing/fake-files';
import { createHttpClient } from '../api/http-client';
import { toFailure } from '../failure';
import { pickFile } from './pick-file';
import { shareFile } from './share-file';

jest.mock('expo-document-picker', () => require('@/testing/fake-files').documentPicker);
jest.mock('expo-file-system', () => require('@/testing/fake-files').fileSystem);
jest.mock('expo-sharing', () => require('@/testing/fake-files').sharing);

const choose = (size) => (phoneFiles.picked = { uri: 'file:///cache/1', name: '필지.xlsx', size });

test("a chosen file is uploaded as React Native's file part, with the mapping beside it", async () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  choose(5000);
  const transport = jest.fn().mockResolvedValue({ data: {} });
  await createHttpClient(transport).importParcels({
    projectId: 'p',
    file: await pickFile(),
    form: { mapping: { sheet: '필지' }, commit: true },
  });
  expect(transport.mock.calls[0][1].body.getParts()).toMatchObject([
    { fieldName: 'mapping', string: '{"sheet":"필지"}' },
    { fieldName: 'commit', string: 'true' },
    { fieldName: 'file', uri: 'file:///cache/1', headers: { 'content-type': WORKBOOK_TYPE } },
  ]);
});

test('cancelling gives no file, and one that is too large is never sent', async () => {
  expect(await pickFile()).toBeNull();

  choose(limits.importBytes + 1);
  const transport = jest.fn();
  await expect(
    createHttpClient(transport).importParcels({ projectId: 'p', file: await pickFile() }),
  ).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(transport).not.toHaveBeenCalled();
});

test('a download reaches the share sheet under its Korean name, replacing an earlier one', async () => {
  const name = encodeURIComponent('벼 방제.xlsx');
  const headers = { 'content-disposition': `attachment; filename="_ _.xlsx"; filename*=UTF-8''${name}` };
  for (const byte of [1, 2]) {
    const transport = async () => ({ headers, data: Uint8Array.of(byte).buffer });
    await shareFile(await createHttpClient(transport).readReportFile({ reportId: 'r' }));
  }
  expect([...phoneFiles.cache]).toEqual([[`file:///cache/${name}`, Uint8Array.of(2)]]);
  expect(phoneFiles.shared.at(-1)).toMatchObject({ uri: `file:///cache/${name}`, mimeType: WORKBOOK_TYPE });
});

test('a full phone says so, and shares nothing', async () => {
  phoneFiles.isFull = true;
  const failure = await shareFile({ name: 'a.xlsx', bytes: Uint8Array.of(1) }).catch(toFailure);
  expect(failure).toMatchObject({ code: 'phone_storage' });
  expect(phoneFiles.shared).toEqual([]);
});
