import { describe, expect, it } from 'vitest';
import { dumpTables, pull, refusalOf, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const spot = { lat: 36.424242, lng: 127.535353 };

async function report(owner, projectId) {
  const response = await owner.inject({
    method: 'POST',
    url: `/projects/${projectId}/report`,
    payload: reportHeader,
  });
  expect(response.statusCode).toBe(200);
}

describe.each(databaseKinds)('account deletion on %s', (kind) => {
  const server = serverForSuite(kind);

  async function tablesHolding(traces) {
    return Object.entries(await dumpTables(server.database))
      .filter(([, rows]) => traces.some((trace) => JSON.stringify(rows).includes(String(trace))))
      .map(([name]) => name);
  }

  /** The leaver joins someone else's project and does everything that leaves a trace there. */
  async function workAsMember(leaver) {
    const crew = await setUpCrew(server, 4);
    const { owner, mate, projectId, parcels, move } = crew;
    await leaver.call('joinProject', { body: { code: (await crew.invite(leaver.email)).code } });
    await crew.assign(leaver, parcels[0], parcels[1]);
    await leaver.call('sendPosition', { projectId, body: { ...spot, accuracyM: 5 } });
    await move(leaver, parcels[0], 'completed', spot);
    await move(leaver, parcels[2], 'completed', spot);
    await refusalOf(move(mate, parcels[2], 'completed'));
    await move(mate, parcels[3], 'in_progress');
    await refusalOf(move(leaver, parcels[3], 'completed', spot));
    const [{ id: entryId }] = (await owner.call('listRefusedCompletions', { projectId })).entries;
    await owner.call('settleRefusedCompletion', { projectId, entryId, body: { decision: 'accept' } });
    await report(owner, projectId);
    return crew;
  }

  it("leaves no trace in any table, and keeps other people's totals", async () => {
    const leaver = await server.signUp('Vanishing Yoon');
    await leaver.call('editProfile', { body: { organisation: 'Yoon Drones', operatorRegNo: 'YOON-1' } });
    const current = await workAsMember(leaver);
    const former = await workAsMember(leaver);
    await former.owner.call('removeMember', { projectId: former.projectId, userId: leaver.id });
    await setUpCrew(server, [{ assigneeEmail: leaver.email }]);
    await (await setUpCrew(server)).invite(leaver.email);

    const ownId = await server.createProject(leaver, [current.mate]);
    const [ownParcel] = await server.addParcels(leaver, ownId, 1);
    await current.move(leaver, ownParcel, 'completed', spot);
    await leaver.call('invite', { projectId: ownId, body: {} });
    await report(leaver, ownId);

    const traces = [leaver.id, leaver.email, 'Yoon', 'YOON', spot.lat, spot.lng];
    expect((await tablesHolding(traces)).join(' ')).toBe(
      'users sessions knownNetworks projects parcels memberships formerMembers invitations positions logEntries outcomes reports reportRows',
    );
    const totals = () =>
      Promise.all([current, former].map(async (crew) => [await crew.figures(), (await crew.log()).length]));
    const before = await totals();
    const { cursor } = await pull(current.mate, current.projectId);

    await leaver.call('deleteAccount');

    expect(await tablesHolding(traces)).toEqual([]);
    expect(await totals()).toEqual(before);
    expect(before[0][0].percentCompleted).toBe(75);
    expect((await dumpTables(server.database)).reportRows).toHaveLength(6);
    expect((await pull(current.mate, current.projectId, cursor)).parcels).toHaveLength(4);
    expect((await current.log({ action: 'join' }))[0]).toMatchObject({ userId: null, userName: null });
    expect(await refusalOf(leaver.call('readProfile'))).toBe('not_signed_in');
    expect(await refusalOf(pull(current.mate, ownId))).toBe('not_member');
    expect((await server.signUp('Returned', leaver.email)).id).not.toBe(leaver.id);
  });

  it('leaves no trace of requests that were under way', async () => {
    const { owner, pilot, projectId, parcels, move, assign } = await setUpCrew(server, 10);
    const { code } = await (await setUpCrew(server)).invite();
    await assign(pilot, ...parcels);
    const round = {
      name: 'Again',
      startDate: '2026-08-01',
      endDate: '2026-08-02',
      parcels: 'all',
      withTeam: true,
    };

    const answers = await Promise.all(
      [
        owner.call('startNextRound', { projectId, body: round }),
        pilot.call('deleteAccount'),
        pilot.call('joinProject', { body: { code } }),
        server.createProject(pilot),
        pilot.call('sendPosition', { projectId, body: { ...spot, accuracyM: 5 } }),
        ...parcels.map((parcel) => move(pilot, parcel, 'completed', spot)),
      ].map(refusalOf),
    );
    expect(answers.slice(0, 2)).toEqual([null, null]);
    expect(answers).not.toContain('server_fault');
    expect(await tablesHolding([pilot.id, spot.lat])).toEqual([]);
  });
});
