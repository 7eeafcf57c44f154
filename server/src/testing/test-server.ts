import { randomUUID } from 'node:crypto';
import type { CallOf, Endpoints } from '@pestwork/core';
import { buildApp, type AppOptions } from '../app';
import { insertRows } from '../database/bulk';
import { openDatabase } from '../database/open';
import type { DatabaseKind } from '../database/sql';
import { newParcelRows, toParcel, type NewParcel } from '../parcels/rows';
import { writeProject } from '../ledger/project-write';
import { insertMembership } from '../access/member-queries';
import { clientOf } from './client';
import { scratchStorage } from './databases';

export const TEST_PASSWORD = 'correct horse battery';

/** Hashing at full cost would take most of a test's time. */
export const cheapPasswordCost = { N: 16, r: 1, p: 1 };

/** A clock that stands at noon in Korea until it is moved. */
export function testClock(start = '2026-07-15T03:00:00.000Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    iso: () => new Date(time).toISOString(),
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

export const sampleProject = {
  name: 'Rice field spray',
  type: 'joint',
  startDate: '2026-07-14',
  endDate: '2026-07-16',
} as const;

/** The whole app on a new database, called in process. */
export async function openTestServer(kind: DatabaseKind, options: Partial<AppOptions> = {}) {
  const storage = await scratchStorage(kind);
  const database = await openDatabase(storage);
  const clock = testClock();
  const app = await buildApp({ database, now: clock.now, passwordCost: cheapPasswordCost, ...options });
  const anonymous = clientOf(app);

  async function signUp(displayName = 'Kim Minsu', email = `${randomUUID()}@example.com`) {
    const body = { email, password: TEST_PASSWORD, createAccount: true };
    const { token } = await clientOf(app).call('signIn', { body });
    const client = clientOf(app, token);
    const { user } = await client.call('editProfile', { body: { displayName } });
    return { ...client, id: user.id, email, token, user };
  }
  type Person = Awaited<ReturnType<typeof signUp>>;

  /** Gives the project's id. Its members are added without log entries. */
  async function createProject(
    owner: Person,
    members: Person[] = [],
    fields: Partial<CallOf<Endpoints['createProject']>['body']> = {},
  ) {
    const { project } = await owner.call('createProject', { body: { ...sampleProject, ...fields } });
    await database.write(async (tx) => {
      for (const { id: userId } of members) {
        await insertMembership(tx, { projectId: project.id, userId, role: 'member', joinedAt: clock.iso() });
      }
    });
    return project.id;
  }

  let parcelCount = 0;

  /** Adds pending parcels in one change, without a log entry: so many of 1,000 m², or those described. */
  function addParcels(owner: Person, projectId: string, wanted: number | Partial<NewParcel>[]) {
    const described = typeof wanted === 'number' ? Array.from({ length: wanted }, () => ({})) : wanted;
    const parcels = described.map((fields) => ({
      code: `P-${++parcelCount}`,
      areaM2: 1000,
      lat: 35.8,
      lng: 126.9,
      ...fields,
    }));
    return writeProject({ database, projectId, user: owner.user, now: clock.iso() }, async (write) => {
      const rows = newParcelRows(write, parcels);
      await insertRows(write.tx, 'parcels', rows);
      return rows.map(toParcel);
    });
  }

  async function close() {
    await app.close();
    await database.close();
    await storage.remove();
  }

  return { app, database, storage, clock, anonymous, signUp, createProject, addParcels, close };
}

export type TestServer = Awaited<ReturnType<typeof openTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
