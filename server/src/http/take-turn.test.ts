import { fairShares } from '@pestwork/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parcelWorkbook } from '../../../scripts/samples/parcel-workbook';
import { seasonParcels } from '../../../scripts/samples/season';
import { refusalOf, reportHeader, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject } from '../testing/test-server';
import { countOf, gate, times } from '../testing/together';

const heavyCalls = {
  importParcels: { file: await parcelWorkbook(seasonParcels(3)) },
  exportHistory: {},
  createReport: { body: reportHeader },
  startNextRound: { body: { ...sampleProject, parcels: 'all', withTeam: false } },
};

describe.each(databaseKinds)('heavy work on %s', (kind) => {
  const server = serverForSuite(kind);

  async function setUpLead() {
    const { owner, projectId, parcel, move } = await setUpCrew(server);
    await move(owner, parcel, 'completed');
    return { id: owner.id, send: (name) => refusalOf(owner.call(name, { projectId, ...heavyCalls[name] })) };
  }

  it.each(Object.keys(heavyCalls))(
    "gives another lead's %s its turn while one account sends 24",
    async (name) => {
      const [busy, lead] = [await setUpLead(), await setUpLead()];
      const { opened, open } = gate();
      onTestFinished(open);
      const client = { network: 'office', hasGone: () => false };
      void server.app.services.heavyWork({ userId: busy.id, client, work: () => opened });

      const answers = [];
      const flood = times(24, async () => answers.push(await busy.send(name)));
      const waiting = fairShares.heavyJobsPerAccount - 1;
      await expect.poll(() => countOf(answers, 'too_many_jobs'), { timeout: 10_000 }).toBe(24 - waiting);
      expect(await lead.send(name)).toBeNull();
      expect(answers).not.toContain(null);

      open();
      await flood;
      expect(countOf(answers, null)).toBe(waiting);
    },
  );
});
