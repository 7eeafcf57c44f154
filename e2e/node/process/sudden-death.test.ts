import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@pestwork/core';
import { expect, test, vi } from 'vitest';
import { createJob, loadParcels, signUp } from '../../../scripts/samples/crew';
import { endlessChanges } from '../../../scripts/samples/endless-changes';
import { seededRandom } from '../../../scripts/samples/random';
import { databaseKinds } from '../../../server/src/testing/databases';
import { installation, wholeHistory } from './pestwork';

const KILLS = 20;
const WRITERS = 8;

/** Changes one parcel over and over. An unanswered change is sent again, as a phone would. */
function writerFor({ api }, parcel) {
  const next = endlessChanges([parcel]);
  let change = next();
  const writer = {
    parcel,
    acknowledgedVersion: parcel.version,
    async sendOne() {
      const { parcelId, ...body } = change;
      writer.acknowledgedVersion = (await api.changeStatus({ parcelId, body })).parcel.version;
      change = next();
    },
    async sendUntilCutOff() {
      try {
        for (;;) await writer.sendOne();
      } catch (error) {
        if (error instanceof Refusal) throw error;
      }
    },
  };
  return writer;
}

test.each(databaseKinds)(
  `killing the server during writes ${KILLS} times loses no acknowledged change, on %s`,
  { timeout: 300_000 },
  async (kind) => {
    const random = seededRandom(20);
    const { start } = await installation(kind);
    let server = await start();
    const owner = await signUp(server.url, 'Kim');
    const job = await createJob(owner, { parcels: WRITERS });
    const writers = job.parcels.map((parcel) => writerFor(owner, parcel));
    const storedVersions = async () =>
      new Map((await loadParcels(owner, job.id)).parcels.map(({ id, version }) => [id, version]));

    for (let kill = 0; kill < KILLS; kill++) {
      const before = writers[0].acknowledgedVersion;
      const writing = Promise.all(writers.map((writer) => writer.sendUntilCutOff()));
      await vi.waitUntil(() => writers[0].acknowledgedVersion > before, { timeout: 20_000, interval: 5 });
      await sleep(random(0, 100));
      await server.stop('SIGKILL');
      await writing;

      server = await start();
      const stored = await storedVersions();
      // The one change that was cut off may or may not have been saved.
      for (const { parcel, acknowledgedVersion } of writers) {
        expect([0, 1]).toContain(stored.get(parcel.id) - acknowledgedVersion);
      }
    }

    await Promise.all(writers.map((writer) => writer.sendOne()));
    const [stored, history] = [await storedVersions(), await wholeHistory(owner, job.id)];
    for (const { parcel, acknowledgedVersion } of writers) {
      expect(stored.get(parcel.id)).toBe(acknowledgedVersion);
      expect(history.filter(({ parcelId }) => parcelId === parcel.id)).toHaveLength(acknowledgedVersion - 1);
    }
  },
);
