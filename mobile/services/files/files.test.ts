import { limits, reportEndpoints, WORKBOOK_TYPE } from '@pestwork/core';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { toFailure } from '../failure';
import { pickFile } from './pick-file';
import { shareFile } from './share-file';
import { downloadFile, uploadList } from './transfers';

const mockDisk = { files: new Map(), isFull: false };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${encodeURIComponent(name)}`;
    }
    create({ overwrite } = {}) {
      if (mockDisk.files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    }
    write(bytes) {
      if (mockDisk.isFull) throw new Error('No space left on device');
      mockDisk.files.set(this.uri, bytes);
    }
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.files.clear();
  mockDisk.isFull = false;
});

const choose = (size) =>
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1', name: '필지.xlsx', size }],
  });

test("a chosen file is uploaded as React Native's file part, with the mapping beside it", async () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  choose(5000);
  const transport = jest.fn().mockResolvedValue({ data: {} });
  await uploadList(transport, {
    projectId: 'p',
    file: await pickFile(),
    mapping: { sheet: '필지' },
    commit: true,
  });
  expect(transport.mock.calls[0][1].body.getParts()).toMatchObject([
    { fieldName: 'mapping', string: '{"sheet":"필지"}' },
    { fieldName: 'commit', string: 'true' },
    { fieldName: 'file', uri: 'file:///cache/1', headers: { 'content-type': WORKBOOK_TYPE } },
  ]);
});

test('cancelling gives no file, and one that is too large is never sent', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();

  choose(limits.importBytes + 1);
  const transport = jest.fn();
  await expect(uploadList(transport, { projectId: 'p', file: await pickFile() })).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(transport).not.toHaveBeenCalled();
});

test('a download reaches the share sheet under its Korean name, replacing an earlier one', async () => {
  const name = encodeURIComponent('벼 방제.xlsx');
  const headers = { 'content-disposition': `attachment; filename="_ _.xlsx"; filename*=UTF-8''${name}` };
  for (const byte of [1, 2]) {
    const transport = async () => ({ headers, data: Uint8Array.of(byte).buffer });
    await shareFile(await downloadFile(transport, reportEndpoints.readReportFile, { reportId: 'r' }));
  }
  expect([...mockDisk.files]).toEqual([[`file:///cache/${name}`, Uint8Array.of(2)]]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    `file:///cache/${name}`,
    expect.objectContaining({ mimeType: WORKBOOK_TYPE }),
  );
});

test('a full phone says so, and shares nothing', async () => {
  mockDisk.isFull = true;
  const failure = await shareFile({ name: 'a.xlsx', bytes: Uint8Array.of(1) }).catch(toFailure);
  expect(failure).toMatchObject({ code: 'phone_storage' });
  expect(shareAsync).not.toHaveBeenCalled();
});
