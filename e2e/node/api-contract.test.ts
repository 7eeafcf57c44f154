import { endpoints } from '@pestwork/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createHttpClient } from '@/services/api/http-client';
import { createHttpTransport } from '@/services/api/http-transport';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { listFile } from '@/services/api/in-memory/workbooks';
import { startServer } from '../../server/src/server';
import { databaseKinds, scratchStorage } from '../../server/src/testing/databases';
import { cheapPasswordCost } from '../../server/src/testing/test-server';
import { workbookOf } from '../../server/src/testing/workbooks';
import { accountContract } from './contract/accounts';
import { changeContract } from './contract/changes';
import { fileContract } from './contract/files';
import { correctionContract } from './contract/corrections';
import { decisionContract } from './contract/decisions';
import { handOverContract } from './contract/hand-overs';
import { parcelContract } from './contract/parcels';
import { positionContract } from './contract/positions';
import { projectContract } from './contract/projects';
import { teamContract } from './contract/team';
import { World } from './contract/world';

function openStandIn(world) {
  world.backend = createInMemoryBackend({ now: () => world.nowMs }).connect;
  world.listFile = listFile;
}

async function workbookFile({ unit, rows }) {
  const headings = Object.keys(rows[0]).map((name) => (name === 'area' && unit ? `area (${unit})` : name));
  return { name: 'parcels.xlsx', part: new Blob([await workbookOf([headings, ...rows.map(Object.values)])]) };
}

const openServer = (kind) => async (world) => {
  const storage = await scratchStorage(kind);
  const server = await startServer(
    { ...storage, host: '127.0.0.1', port: 0 },
    { now: () => world.nowMs, passwordCost: cheapPasswordCost },
  );
  world.backend = (credentials) => createHttpClient(createHttpTransport(server.url, credentials));
  world.listFile = workbookFile;
  return () => server.close().then(storage.remove);
};

const backends = [
  ['the in-memory API', openStandIn],
  ...databaseKinds.map((kind) => [`the HTTP client and the server on ${kind}`, openServer(kind)]),
];

describe.each(backends)('%s', (_, open) => {
  const world = new World();
  beforeAll(() => open(world));

  accountContract(world);
  projectContract(world);
  parcelContract(world);
  changeContract(world);
  correctionContract(world);
  decisionContract(world);
  handOverContract(world);
  teamContract(world);
  positionContract(world);
  fileContract(world);

  test('every endpoint has answered in the tests above', () => {
    expect([...world.answered].sort()).toEqual(Object.keys(endpoints).sort());
  });
});
