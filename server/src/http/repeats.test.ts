import { randomUUID } from 'node:crypto';
import { endpoints } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { parcelWorkbook } from '../../../scripts/samples/parcel-workbook';
import { seasonParcels } from '../../../scripts/samples/season';
import { dumpTables, refusalOf, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject, TEST_PASSWORD } from '../testing/test-server';

const once = (body) => ({ body: { ...body, requestId: randomUUID() } });
const spot = { lat: 35.8, lng: 126.9 };

async function refusedCompletion({ owner, pilot, mate, projectId, parcel, change, patch, move }) {
  await move(mate, parcel, 'in_progress');
  const tap = change(parcel, 'completed');
  await refusalOf(patch(pilot, tap));
  return {
    actionId: tap.actionId,
    entryId: (await owner.call('listDecisions', { projectId })).waiting[0].id,
  };
}

async function invited({ invite, newcomer }) {
  const { id: invitationId, code } = await invite(newcomer.email);
  return { by: newcomer, invitationId, body: { code } };
}

/** Each write's call, by the owner unless it says `by`. `again` is the refusal that says that it is already done. */
const writes = {
  signIn: () => ({
    body: { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, createAccount: true },
  }),
  signOut: () => ({ again: 'not_signed_in' }),
  editProfile: () => ({ body: { organisation: 'Gaon' } }),
  changePassword: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: 'second season' } }),
  deleteAccount: () => ({ again: 'not_signed_in' }),

  createProject: () => once(sampleProject),
  editProject: () => ({ body: { crop: 'Rice' } }),
  startNextRound: () => once({ ...sampleProject, parcels: 'all', withTeam: true }),
  deleteProject: () => ({ again: 'not_member' }),
  async dismissDeletedProject({ owner, pilot, projectId }) {
    await owner.call('deleteProject', { projectId });
    return { by: pilot, deletedId: projectId };
  },

  addParcel: () => once({ ...spot, areaM2: 100 }),
  editParcel: () => ({ body: { caution: 'Beehives' } }),
  removeParcel: () => ({ again: 'not_found' }),
  importParcels: async () => ({ file: await parcelWorkbook(seasonParcels(3)), form: { commit: true } }),
  assignParcels: ({ parcel, pilot }) => ({ body: { parcelIds: [parcel.id], assigneeId: pilot.id } }),
  assignShares: ({ parcel, pilot }) => ({
    body: { shares: [{ parcelIds: [parcel.id], assigneeId: pilot.id }] },
  }),

  changeStatus: ({ parcel, change }) => ({ body: change(parcel, 'completed') }),
  addNote: ({ parcel, change }) => ({ body: change(parcel, 'pending', { note: 'Gate is locked' }) }),
  sendChanges: ({ parcel, change }) => ({ body: { changes: [change(parcel, 'completed')] } }),
  correctRecord: ({ parcels }) => once({ reason: 'Called off', status: 'excluded', parcels }),
  decide: async (crew) => ({
    body: { decision: 'accept', entryIds: [(await refusedCompletion(crew)).entryId] },
  }),
  repeatRuling: async (crew) =>
    once({ decision: 'accept', actionIds: [(await refusedCompletion(crew)).actionId], receipt: null }),
  settleRefusedCompletion: async (crew) => ({
    ...(await refusedCompletion(crew)),
    body: { decision: 'accept' },
  }),
  async createReport({ pilot, parcel, move }) {
    await move(pilot, parcel, 'completed');
    return once(reportHeader);
  },

  invite: ({ newcomer }) => ({ body: { email: newcomer.email } }),
  revokeInvitation: async ({ invite }) => ({ invitationId: (await invite()).id }),
  declineInvitation: invited,
  previewJoin: invited,
  joinProject: invited,
  removeMember: ({ pilot }) => ({ userId: pilot.id, again: 'not_found' }),
  sendPosition: () => ({ body: { ...spot, accuracyM: 5 } }),
  withdrawPosition: () => ({}),
  lookUpDecisions: () => ({ body: { actionIds: [] } }),
};

it('repeats every endpoint that is not a GET', () => {
  const names = Object.keys(endpoints).filter((name) => endpoints[name].method !== 'GET');
  expect(Object.keys(writes).sort()).toEqual(names.sort());
});

describe.each(databaseKinds)('a write whose reply was lost, on %s', (kind) => {
  const server = serverForSuite(kind);

  /** Without the counters and marks that any request leaves. */
  async function records() {
    const { failedTries, projectWrites, requests, sessions, projects, ...tables } = await dumpTables(
      server.database,
    );
    const rows = { ...tables, projects: projects.map(({ changeNumber, ...project }) => project) };
    return new Set(
      Object.entries(rows).flatMap(([table, all]) => all.map((row) => `${table} ${JSON.stringify(row)}`)),
    );
  }

  it.each(Object.keys(writes))('%s changes nothing when it is sent again', async (name) => {
    const crew = { ...(await setUpCrew(server)), newcomer: await server.signUp() };
    const { by = crew.owner, again = null, ...call } = await writes[name](crew);
    const send = () => by.call(name, { projectId: crew.projectId, parcelId: crew.parcel.id, ...call });

    await send();
    const before = await records();
    expect(await refusalOf(send())).toBe(again);
    const after = await records();
    expect([...after].filter((row) => !before.has(row))).toEqual([]);
    expect(after.size).toBe(before.size);
  });
});
