import { readFileSync } from 'node:fs';
import { endpoints } from '@pestwork/core';
import { expect, test } from 'vitest';
import { openTestServer } from '../../server/src/testing/test-server';
import { documentPath, openApiDocument } from './document';

test('docs/openapi.json is current (npm run openapi writes it)', () => {
  expect(JSON.parse(readFileSync(documentPath, 'utf8'))).toEqual(JSON.parse(openApiDocument()));
});

test('it describes exactly the endpoints that the server has', async () => {
  const served = new Set();
  const server = await openTestServer('sqlite', {
    beforeRoutes: (app) =>
      app.addHook('onRoute', ({ config }) => void (config?.endpoint && served.add(config.endpoint))),
  });
  await server.close();
  expect(served).toEqual(new Set(Object.values(endpoints)));
});
