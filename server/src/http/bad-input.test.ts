import { endpoints, fillPath } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject, TEST_PASSWORD } from '../testing/test-server';

const oddValues = [
  null,
  true,
  -1,
  0.001,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(3000),
  [],
  [null],
  {},
];
const oddTimes = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-02-30', '2099-12-31'];

describe.each(databaseKinds)('bad input on %s', (kind) => {
  const server = serverForSuite(kind);
  const json = { 'content-type': 'application/json' };

  it.each([
    ['malformed JSON', json, '{"name":', 400, /JSON/],
    ['a body that is not an object', json, '[1]', 400, /body/],
    ['no body', json, '', 400, /name is required/],
    ['another content type', { 'content-type': 'text/plain' }, '{}', 400, /application\/json/],
    ['no content type', {}, '{}', 400, /application\/json/],
    ['a body past the limit', json, `"${'x'.repeat(3_000_000)}"`, 413, /up to 2 MB/],
  ])('names the cause for %s', async (_, headers, payload, status, message) => {
    const user = await server.signUp();
    const response = await user.inject({ method: 'POST', url: '/projects', headers, payload });
    expect(response.statusCode).toBe(status);
    expect(response.json().error.message).toMatch(message);
  });

  const list = (length, item) => Array.from({ length }, () => item);
  const share = (length) => ({ assigneeId: null, parcelIds: list(length, 'a') });

  it.each([
    ['changes', { changes: list(101, {}) }, 'changes can have up to 100 items.'],
    ['changes', { changes: list(600_000, {}) }, 'body can have up to 200000 items.'],
    ['assignments', share(20_001), 'parcelIds can have up to 20000 items.'],
    ['shares', { shares: [share(1), share(20_001)] }, 'shares.1.parcelIds can have up to 20000 items.'],
    ['shares', { shares: list(3, share(20_000)) }, 'body can have up to 50000 items.'],
  ])('names the limit of a list sent to %s', async (path, payload, message) => {
    const { owner, projectId } = await setUpCrew(server);
    const response = await owner.inject({ method: 'POST', url: `/projects/${projectId}/${path}`, payload });
    expect(response.json().error).toMatchObject({ code: 'invalid_input', message });
  });

  it('names the bounds of numbers and texts', async () => {
    const { owner, projectId } = await setUpCrew(server);
    await expect(
      owner.call('sendPosition', { projectId, body: { lat: 91, lng: 127, accuracyM: -1 } }),
    ).rejects.toThrow('lat can be at most 90; accuracyM must be at least 0.');
    await expect(
      owner.call('listParcels', { projectId, query: { cursor: 'x'.repeat(5000) } }),
    ).rejects.toThrow(/^cursor can have up to \d+ characters\.$/);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'takes an empty %s body as none',
    async (type) => {
      const { owner, projectId } = await setUpCrew(server);
      const send = (method, url) => owner.inject({ method, url, headers: { 'content-type': type } });

      expect((await send('POST', `/projects/${projectId}/invitations`)).statusCode).toBe(200);
      expect((await send('DELETE', `/projects/${projectId}`)).statusCode).toBe(204);
      expect((await send('POST', '/auth/signout')).statusCode).toBe(204);
    },
  );

  it.each([
    ['GET', '/nowhere', 'not_found'],
    ['PUT', '/projects', 'not_found'],
    ['GET', '/projects/%00', 'not_member'],
    ['GET', '/projects/%E0%A4%A', 'invalid_input'],
    ['GET', `/projects/${'a'.repeat(500)}`, expect.stringMatching(/not_found|invalid_input/)],
    ['PATCH', '/parcels/%00', 'not_found'],
    ['DELETE', '/me/invitations/%00', 'not_found'],
  ])('refuses %s %s by name', async (method, url, code) => {
    const user = await server.signUp();
    expect((await user.inject({ method, url })).json().error.code).toEqual(code);
  });

  it.each(['Bearer', 'Bearer wrong', 'Basic a2ltOnB3'])('takes "%s" as signed out', async (authorization) => {
    expect((await server.app.inject({ url: '/me', headers: { authorization } })).statusCode).toBe(401);
  });

  it('never fails on an odd value in any field of any endpoint', async () => {
    const { owner, pilot, projectId, parcel, change } = await setUpCrew(server);
    const valid = () => ({
      ...sampleProject,
      ...reportHeader,
      ...change(parcel, 'completed', { lat: 35.8, lng: 126.9 }),
      ...{
        email: owner.email,
        password: TEST_PASSWORD,
        currentPassword: TEST_PASSWORD,
        newPassword: TEST_PASSWORD,
      },
      ...{ code: crypto.randomUUID().slice(0, 8), areaM2: 10, accuracyM: 5, parcels: 'all', withTeam: false },
      ...{ parcelIds: [parcel.id], assigneeId: pilot.id, shares: [], changes: [], decision: 'dismiss' },
    });

    const failures = [];
    for (const { method, path, body, query } of Object.values(endpoints)) {
      const url = fillPath(path, { projectId, parcelId: parcel.id });
      for (const field of Object.keys((body ?? query)?.shape ?? {})) {
        for (const value of [...oddValues, ...oddTimes]) {
          const input = body
            ? { payload: { ...valid(), [field]: value } }
            : { query: { [field]: String(value).toWellFormed() } };
          const { statusCode } = await owner.inject({ method, url, ...input });
          if (statusCode >= 500) failures.push(`${method} ${path} ${field}=${JSON.stringify(value)}`);
        }
      }
    }
    expect(failures).toEqual([]);
  });
});
