import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { dumpTables, pull, refusalOf, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { closeAccount, finishDeletions } from './delete-account';

const spot = { lat: 36.424242, lng: 127.535353 };

describe.each(databaseKinds)('account deletion on %s', (kind) => {
  const server = serverForSuite(kind);

  async function tablesHolding(traces) {
    return Object.entries(await dumpTables(server.database))
      .filter(([, rows]) => traces.some((trace) => JSON.stringify(rows).includes(String(trace))))
      .map(([name]) => name);
  }

  const queue = ({ batch }, user, action) =>
    batch(user, [{ actionId: randomUUID(), clientTime: server.clock.iso(), ...spot, ...action }]);

  /** The leaver joins someone else's project and does everything that leaves a trace there. */
  async function workAsMember(leaver) {
    const crew = await setUpCrew(server, 6);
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
    await queue(crew, leaver, { kind: 'note', parcelId: parcels[1].id, note: 'Gate is locked' });
    await queue(crew, leaver, { kind: 'reset_request', parcelId: parcels[0].id, version: 2 });
    await move(mate, parcels[4], 'in_progress');
    await refusalOf(move(leaver, parcels[4], 'completed', spot));
    const sprayed = { status: 'completed', completedBy: leaver.id, parcels: [parcels[5]] };
    await owner.call('correctRecord', {
      projectId,
      body: { requestId: randomUUID(), reason: 'Dead phone', ...sprayed },
    });
    await owner.call('createReport', { projectId, body: reportHeader });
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
    await leaver.call('createReport', { projectId: ownId, body: reportHeader });
    await current.owner.call('deleteProject', {
      projectId: await server.createProject(current.owner, [leaver]),
    });

    const traces = [leaver.id, leaver.email, 'Yoon', 'YOON', spot.lat, spot.lng];
    expect((await tablesHolding(traces)).join(' ')).toBe(
      'users sessions knownNetworks projects parcels deletionNotices memberships formerMembers invitations positions logEntries outcomes reports reportRows',
    );
    const totals = () =>
      Promise.all([current, former].map(async (crew) => [await crew.figures(), (await crew.log()).length]));
    const before = await totals();
    const { cursor } = await pull(current.mate, current.projectId);

    await leaver.call('deleteAccount');

    expect(await tablesHolding(traces)).toEqual([]);
    expect(await totals()).toEqual(before);
    expect(before[0][0].percentCompleted).toBeCloseTo(66.7, 0);
    expect((await dumpTables(server.database)).reportRows).toHaveLength(8);
    expect((await pull(current.mate, current.projectId, cursor)).parcels).toHaveLength(6);
    expect((await current.log({ action: 'join' }))[0]).toMatchObject({ userId: null, userName: null });
    expect(await current.log({ action: 'note' })).toMatchObject([{ userId: null, note: 'Gate is locked' }]);
    expect(await current.log({ action: 'correction' })).toContainEqual(
      expect.objectContaining({ reason: 'Dead phone', userId: current.owner.id, subjectName: null }),
    );
    expect(await refusalOf(leaver.call('readProfile'))).toBe('not_signed_in');
    expect(await refusalOf(pull(current.mate, ownId))).toBe('not_member');
    expect((await server.signUp('Returned', leaver.email)).id).not.toBe(leaver.id);
  });

  it('tells its own tokens, and no other, that the account was deleted', async () => {
    const [leaver, other] = [await server.signUp(), await server.signUp()];
    await leaver.call('deleteAccount');
    await other.call('signOut');

    expect((await leaver.send('deleteAccount')).json()).toMatchObject({
      error: { code: 'not_signed_in' },
      accountDeleted: true,
    });
    expect((await other.send('deleteAccount')).json()).not.toHaveProperty('accountDeleted');
  });

  it('is finished later if the server stops before its projects are cleared', async () => {
    const { owner, pilot, projectId } = await setUpCrew(server);
    await server.database.write((tx) => closeAccount(tx, owner.user, server.clock.iso()));
    expect(await refusalOf(pull(pilot, projectId))).toBe('not_member');
    expect(await tablesHolding([owner.email])).toEqual([]);

    await finishDeletions(server.database, server.clock.iso());
    expect(await tablesHolding([owner.id])).toEqual([]);
  });

  it.runIf(kind === 'sqlite')('leaves no name or address in any live file', async () => {
    const { owner, projectId, parcels, move, invite } = await setUpCrew(server, 150);
    const people = [];
    for (const [at, parcel] of parcels.entries()) {
      const mark = at % 3 ? 'stayer' : 'leaver';
      const person = await server.signUp(`윤 ${mark} ${at}`, `${randomUUID()}@${mark}.example`);
      await person.call('joinProject', { body: await invite(person.email) });
      await move(person, parcel, 'completed');
      people.push(person);
    }
    await owner.call('createReport', { projectId, body: reportHeader });
    for (const person of people.filter((_, at) => at % 3 === 0)) await person.call('deleteAccount');

    const { dataDir } = server.storage;
    const traces = (pattern) =>
      readdirSync(dataDir).flatMap((name) => readFileSync(join(dataDir, name), 'utf8').match(pattern) ?? []);
    await expect.poll(() => traces(/윤 leaver|@leaver/g), { timeout: 2000 }).toEqual([]);
    expect(traces(/윤 stayer/g)).not.toEqual([]);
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
