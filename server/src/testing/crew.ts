import { randomUUID } from 'node:crypto';
import {
  needsReason,
  Refusal,
  type Correction,
  type HistoryEntry,
  type HistoryFilter,
  type Parcel,
  type Status,
  type StatusChange,
  type Verdict,
} from '@pestwork/core';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { copyRows } from '../cli/backups/copy-rows';
import type { Database } from '../database/database';
import type { DatabaseKind } from '../database/sql';
import { tableNames } from '../database/tables';
import { openTestServer, type TestServer, type TestUser } from './test-server';

/** One server for the enclosing suite. It is filled in before the first test. */
export function serverForSuite(kind: DatabaseKind, options?: Parameters<typeof openTestServer>[1]) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await openTestServer(kind, options)));
  afterAll(() => server.close());
  return server;
}

/** The code that a call was refused with, or null. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => null,
    (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );

/** Follows the pages from a cursor to the end. */
export async function pull(user: Pick<TestUser, 'call'>, projectId: string, cursor?: string) {
  const pages = [];
  for (let more = true; more;) {
    const page = await user.call('listParcels', { projectId, query: { cursor } });
    pages.push(page);
    ({ cursor, more } = page);
  }
  return {
    pages,
    cursor,
    parcels: pages.flatMap((page) => page.parcels),
    removedIds: pages.flatMap((page) => page.removedIds),
  };
}

export async function dumpTables({ read }: Database) {
  const tables = tableNames.map(async (name) => [name, await read.selectFrom(name).selectAll().execute()]);
  return Object.fromEntries(await Promise.all(tables));
}

/** Gives a function that puts today's rows back, as a copied file or a snapshot would. */
export async function backUp(server: TestServer) {
  const spare = await openTestServer('sqlite');
  onTestFinished(spare.close);
  await copyRows(server.database, spare.database);
  return async () => {
    await copyRows(spare.database, server.database);
    server.clock.advance(1000);
  };
}

/** Runs `work`, and `step` before each of its writes. A step that throws is a server dying at that point. */
export async function betweenWrites<Result>(
  { database }: TestServer,
  step: (done: number) => unknown,
  work: () => Promise<Result>,
) {
  const write = database.write.bind(database);
  let [done, isInStep] = [0, false];
  const spy = vi.spyOn(database, 'write').mockImplementation(async (...args) => {
    if (!isInStep) {
      isInStep = true;
      try {
        await step(done++);
      } finally {
        isInStep = false;
      }
    }
    return write(...args);
  });
  return work().finally(() => spy.mockRestore());
}

/** A joint project with its owner, two members and some pending parcels. */
export async function setUpCrew(server: TestServer, wanted: Parameters<TestServer['addParcels']>[2] = 1) {
  const owner = await server.signUp('Owner Park');
  const pilot = await server.signUp('Pilot Lee');
  const mate = await server.signUp('Mate Choi');
  const projectId = await server.createProject(owner, [pilot, mate]);
  const parcels = await server.addParcels(owner, projectId, wanted);

  const change = (parcel: Parcel, status: Status, fields: Partial<StatusChange> = {}): StatusChange => ({
    actionId: randomUUID(),
    parcelId: parcel.id,
    version: parcel.version,
    status,
    clientTime: server.clock.iso(),
    reason: needsReason(status) ? 'wind too strong' : undefined,
    ...fields,
  });

  const patch = (user: TestUser, { parcelId, ...body }: StatusChange) =>
    user.call('changeStatus', { parcelId, body });

  /** Oldest first. */
  async function log(filter: HistoryFilter = {}) {
    const entries: HistoryEntry[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await owner.call('listHistory', { projectId, query: { ...filter, cursor } });
      entries.push(...page.entries);
      cursor = page.cursor;
    }
    return entries.reverse();
  }

  return {
    ...{ owner, pilot, mate, projectId, parcels, change, patch, log },
    parcel: parcels[0]!,
    move: async (user: TestUser, ...args: Parameters<typeof change>) =>
      (await patch(user, change(...args))).parcel,
    batch: async (user: TestUser, changes: StatusChange[]) =>
      (await user.call('sendChanges', { projectId, body: { changes } })).outcomes,
    assign: (assignee: TestUser | null, ...assigned: Parcel[]) =>
      owner.call('assignParcels', {
        projectId,
        body: { assigneeId: assignee?.id ?? null, parcelIds: assigned.map(({ id }) => id) },
      }),
    correction: (corrected: Parcel[], fields: Partial<Correction>) => ({
      requestId: randomUUID(),
      reason: 'The phone died',
      parcels: corrected.map(({ id, version, code }) => ({ id, version, code })),
      ...fields,
    }),
    correct: (body: Correction) => owner.call('correctRecord', { projectId, body }),
    /** On all that waits. */
    async decide(decision: Verdict) {
      const { waiting } = await owner.call('listDecisions', { projectId });
      return owner.call('decide', { projectId, body: { decision, entryIds: waiting.map(({ id }) => id) } });
    },
    current: async ({ id }: Parcel) =>
      (await pull(owner, projectId)).parcels.find((parcel) => parcel.id === id)!,
    figures: async () => (await owner.call('readProject', { projectId })).project,
    invite: async (email?: string) => (await owner.call('invite', { projectId, body: { email } })).invitation,
  };
}

export const reportHeader = {
  periodStart: '2026-07-14',
  periodEnd: '2026-07-16',
  operatorRegNo: 'R-2026-17',
  aircraftId: 'T40-7',
  pesticide: 'Tricyclazole',
  doseLPerHa: 8,
};
