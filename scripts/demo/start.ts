import { existsSync, renameSync, rmSync } from 'node:fs';
import { exitOnFailure } from '../../server/src/cli/exit';
import { serve } from '../../server/src/cli/serve';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { buildWeb } from '../builds';
import { inRoot } from '../run';
import { SAMPLE_PASSWORD } from '../samples/crew';
import { demoLead, demoPilots, seedDemo } from './seed';

const dataDir = inRoot('data-demo');

/** Fills another folder first, so that an interrupted run leaves no half-made demo. */
async function makeDemoData() {
  console.log('Making the demo data…');
  const unfinished = `${dataDir}-unfinished`;
  rmSync(unfinished, { recursive: true, force: true });
  const server = await startServer({ host: '127.0.0.1', port: 0, dataDir: unfinished });
  await seedDemo(server.url).finally(() => server.close());
  renameSync(unfinished, dataDir);
}

await exitOnFailure(async () => {
  const settings = readSettings({ ...process.env, DATA_DIR: dataDir, DATABASE_URL: undefined });
  const webDir = await buildWeb();
  if (!existsSync(dataDir)) await makeDemoData();
  await serve({ ...settings, webDir });
  console.log(`
Sign in with the password ${SAMPLE_PASSWORD} as
  the team lead: ${demoLead.email}
  a pilot:       ${demoPilots.map(({ email }) => email).join(', ')}

Delete the data folder to start the demo afresh.`);
});
