import { describe, expect, it } from 'vitest';
import { buildApp } from '../app';
import { StorageFailure } from '../database/database';
import {
  betweenWrites,
  dumpTables,
  pull,
  refusalOf,
  reportHeader,
  serverForSuite,
  setUpCrew,
} from '../testing/crew';
import { databaseKinds } from '../testing/databases';

describe.each(databaseKinds)('deleting a project on %s', (kind) => {
  const logLines = [];
  const server = serverForSuite(kind, { log: { write: (line) => logLines.push(line) } });
  const dieAfter = (writes) => (done) =>
    done >= writes && Promise.reject(new StorageFailure(new Error('Power cut')));

  async function finishedJob() {
    const crew = await setUpCrew(server, Array(600).fill({ grower: '김순자', growerPhone: '010-0000-1234' }));
    const { owner, projectId, parcels } = crew;
    await owner.call('removeParcel', { projectId, parcelId: parcels.pop().id });
    await crew.correct(crew.correction(parcels, { status: 'completed' }));
    await owner.call('createReport', { projectId, body: reportHeader });

    async function tablesNaming(text) {
      const tables = Object.entries(await dumpTables(server.database));
      return tables.filter(([, rows]) => JSON.stringify(rows).includes(text)).map(([name]) => name);
    }
    async function expectOnlyIdsLeft() {
      expect(await tablesNaming(projectId)).toEqual(['goneParcels', 'deletionNotices']);
      expect(await tablesNaming('김순자')).toEqual([]);
    }
    return { ...crew, expectOnlyIdsLeft, remove: () => owner.call('deleteProject', { projectId }) };
  }

  it("takes the growers' details with it, also those of removed parcels", async () => {
    const { pilot, parcel, move, remove, expectOnlyIdsLeft } = await finishedJob();
    await remove();
    await expectOnlyIdsLeft();
    expect(await refusalOf(move(pilot, parcel, 'completed'))).toBe('not_member');
  });

  it('is whole or gone when the server dies, and the next start clears the rest', async () => {
    const { owner, pilot, projectId, parcels, invite, remove, expectOnlyIdsLeft } = await finishedJob();
    const { code } = await invite();
    expect(await refusalOf(betweenWrites(server, dieAfter(0), remove))).toBe('storage_unavailable');
    expect((await pull(pilot, projectId)).parcels).toHaveLength(parcels.length);

    await betweenWrites(server, dieAfter(2), remove);
    expect(await refusalOf(pull(owner, projectId))).toBe('not_member');
    expect(await refusalOf(pilot.call('joinProject', { body: { code } }))).toBe('invalid_code');
    expect(await pilot.call('listProjects')).toMatchObject({
      projects: [],
      deletedProjects: [{ id: projectId }],
    });

    await (await buildApp({ database: server.database, now: server.clock.now })).close();
    await expectOnlyIdsLeft();
  });

  it("keeps growers' details out of the server's log", async () => {
    const { owner, projectId } = await setUpCrew(server);
    const body = { grower: '김순자', growerPhone: '010-0000-1234', areaM2: 1, lat: 36, lng: 127 };
    const failQuoting = () => Promise.reject(new Error(`Failing row contains ${JSON.stringify(body)}`));
    const add = () => owner.call('addParcel', { projectId, body });

    expect(await refusalOf(betweenWrites(server, failQuoting, add))).toBe('server_fault');
    expect(logLines.at(-1)).toContain('POST /projects/:projectId/parcels');
    expect(logLines.join()).not.toMatch(/김순자|0000-1234/);
  });
});
