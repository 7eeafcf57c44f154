import { DAY_MS, fairShares } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { insertRows } from '../database/bulk';
import { dumpTables, refusalOf, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject } from '../testing/test-server';
import { claimStorage, parcelBytes } from './quota';

const QUOTA = fairShares.storageMbPerAccount * 1e6;
const outlined = {
  caution: '동쪽에 벌통',
  polygonWkt: `POLYGON((${'126.8000001 35.7800001,'.repeat(400)}126.8 35.78))`,
};

it('has room for 100 projects of 2,000 parcels with outlines of 50 corners', () => {
  expect(200_000 * parcelBytes([{ polygonWkt: '126.8000001 35.7800001,'.repeat(52) }])).toBeLessThan(QUOTA);
});

describe.each(databaseKinds)("an account's quota on %s", (kind) => {
  const server = serverForSuite(kind);

  async function setUpJob() {
    const crew = await setUpCrew(server, [outlined, outlined]);
    const { owner, projectId } = crew;
    const body = { ...sampleProject, parcels: 'all', withTeam: false };
    return {
      ...crew,
      nextRound: () => owner.call('startNextRound', { projectId, body }),
      claim: (bytes) =>
        server.database.write((tx) =>
          claimStorage({ tx, projectId, userId: owner.id, now: server.clock.iso() }, bytes),
        ),
    };
  }

  it('stops next rounds, names the limit, and is freed by deleting a project', async () => {
    const { owner, nextRound, claim } = await setUpJob();
    await claim(QUOTA - 3 * parcelBytes([outlined, outlined]));
    const made = [await nextRound(), await nextRound(), await nextRound()];

    await expect(nextRound()).rejects.toMatchObject({
      code: 'account_full',
      message: expect.stringContaining('500 MB'),
    });
    expect((await owner.call('listProjects')).projects).toHaveLength(4);
    expect(await refusalOf((await setUpJob()).nextRound())).toBeNull();
    await owner.call('deleteProject', { projectId: made[0].project.id });
    expect(await refusalOf(nextRound())).toBeNull();
  });

  it("refuses new parcels and reports when it is full, and never the crew's work", async () => {
    const { owner, pilot, projectId, parcel, move, claim } = await setUpJob();
    await claim(QUOTA);
    const body = { code: 'NEW', areaM2: 100, lat: 36, lng: 127 };

    expect(await refusalOf(move(pilot, parcel, 'completed'))).toBeNull();
    expect(await refusalOf(owner.call('addParcel', { projectId, body }))).toBe('account_full');
    expect(await refusalOf(owner.call('createReport', { projectId, body: reportHeader }))).toBe(
      'account_full',
    );
  });

  it('cannot be filled and freed over and over in one day', async () => {
    const { nextRound, claim } = await setUpJob();
    for (const bytes of [QUOTA, -QUOTA, QUOTA, -QUOTA]) await claim(bytes);
    expect(await refusalOf(nextRound())).toBe('added_too_much');
    server.clock.advance(DAY_MS);
    expect(await refusalOf(nextRound())).toBeNull();
  });

  it('bounds the number of projects', async () => {
    const { owner, projectId, nextRound } = await setUpJob();
    const row = (await dumpTables(server.database)).projects.find(({ id }) => id === projectId);
    const copies = Array.from({ length: fairShares.projectsPerAccount - 1 }, (_, at) => ({
      ...row,
      id: `copy-${at}`,
    }));
    await server.database.write((tx) => insertRows(tx, 'projects', copies));

    expect(await refusalOf(server.createProject(owner))).toBe('too_many_projects');
    expect(await refusalOf(nextRound())).toBe('too_many_projects');
  });
});
