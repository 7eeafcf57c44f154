import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../scripts/builds';
import { inRoot } from '../../../scripts/run';
import { createJob, loadParcels, mark, signUp } from '../../../scripts/samples/crew';
import { launch, launchServer } from '../../../scripts/samples/server-process';
import { scratchStorage } from '../../../server/src/testing/databases';

export const WEB_PAGE = '<title>The browser app</title>';

// Inside the checkout, where the bundle finds SQLite's native module.
mkdirSync(inRoot('dist'), { recursive: true });
const folder = mkdtempSync(inRoot('dist', 'test-'));
afterAll(() => rmSync(folder, { recursive: true }));
mkdirSync(join(folder, 'web'));
writeFileSync(join(folder, 'web', 'index.html'), WEB_PAGE);
const program = await bundleServer(folder);

/** The bundled command, set up for a new database that lasts as long as the test. */
export async function installation(kind) {
  const storage = await scratchStorage(kind);
  onTestFinished(storage.remove);
  const env = { DATA_DIR: storage.dataDir, DATABASE_URL: storage.databaseUrl };
  let port = '0';

  async function serve(settings = {}) {
    const server = await launchServer(program, { ...env, ...settings });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  return {
    storage,
    serve,
    /** Serves on the same port each time, so that clients carry on. */
    async start() {
      const server = await serve({ PORT: port });
      port = new URL(server.url).port;
      return server;
    },
    run: (args, settings = {}) => launch(program, args, { ...env, ...settings }).ended,
    file: (name) => join(storage.dataDir, name),
  };
}

/** A running server with a lead's project, whose first parcel is completed. */
export async function workingSite(kind, parcels = 3) {
  const site = await installation(kind);
  const server = await site.start();
  const owner = await signUp(server.url, '김민준');
  const job = await createJob(owner, { parcels });
  await mark(owner, job.parcels[0], { status: 'completed', note: '동쪽 둑부터' });
  const statuses = async () => (await loadParcels(owner, job.id)).parcels.map(({ status }) => status).sort();
  return { ...site, server, owner, job, statuses, backup: site.file('backups/monday.sqlite') };
}

export async function wholeHistory({ api }, projectId) {
  const entries = [];
  let cursor;
  do {
    const page = await api.listHistory({ projectId, query: { cursor } });
    entries.push(...page.entries);
    cursor = page.cursor;
  } while (cursor);
  return entries;
}
