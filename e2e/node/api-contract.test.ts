import { endpoints } from '@pestwork/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createHttpClient } from '@/services/api/http-client';
import { createHttpTransport } from '@/services/api/http-transport';
import { createInMemoryBackend } from '@/services/api/in-memory';
import { startServer } from '../../server/src/server';
import { scratchStorage } from '../../server/src/testing/databases';
import { cheapPasswordCost } from '../../server/src/testing/test-server';
import { accountContract } from './contract/accounts';
import { changeContract } from './contract/changes';
import { parcelContract } from './contract/parcels';
import { projectContract } from './contract/projects';
import { teamContract } from './contract/team';
import { World } from './contract/world';

const backends = {
  'the in-memory API'(world) {
    world.backend = createInMemoryBackend({ now: () => world.nowMs }).connect;
  },

  async 'the HTTP client and the server'(world) {
    const storage = await scratchStorage('sqlite');
    const server = await startServer(
      { ...storage, host: '127.0.0.1', port: 0 },
      { now: () => world.nowMs, passwordCost: cheapPasswordCost },
    );
    world.backend = (credentials) => createHttpClient(createHttpTransport(server.url, credentials));
    return () => server.close().then(storage.remove);
  },
};

describe.each(Object.entries(backends))('%s', (_, open) => {
  const world = new World();
  beforeAll(() => open(world));

  accountContract(world);
  projectContract(world);
  parcelContract(world);
  changeContract(world);
  teamContract(world);

  test('every endpoint has answered in the tests above', () => {
    expect([...world.answered].sort()).toEqual(Object.keys(endpoints).sort());
  });
});
