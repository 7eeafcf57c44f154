import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { inRoot } from '../scripts/run';
import { connect } from '../scripts/samples/api';
import { writeServiceWorker } from '../scripts/web/offline';
import { sqliteFile } from '../server/src/database/sqlite';
import { appIsKept, createJob, expect, signIn, test } from './support';

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test('the browser app reopens with no network, and keeps no API reply for it', async ({
  openPhone,
  signUp,
  server,
}) => {
  const lead = await signUp('Kim');
  const job = await createJob(lead, { parcels: 3 });
  const page = await openPhone(lead, { serviceWorkers: 'allow' });
  const card = page.getByRole('button', { name: job.name });
  await appIsKept(page);
  await page.reload();
  await expect(card).toBeVisible();

  await server.stop();
  await page.context().setOffline(true);
  await page.reload();

  await expect(card).toContainText('3 parcels');
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).not.toContain('error');
  const others = (await keptPaths(page)).filter((path) => !/^\/(assets|_expo)\//.test(path));
  expect(others.sort()).toEqual(['/index.html', '/manifest.json']);
});

test('a new release shows on the next load, and replaces the kept one', async ({ openPhone, server }, {
  outputDir,
}) => {
  const page = await openPhone(undefined, { serviceWorkers: 'allow' });
  await appIsKept(page);
  const oldScript = (await page.locator('body script[src]').getAttribute('src'))!;
  const newScript = oldScript.replace('.js', '0.js');

  await cp(server.settings.webDir!, outputDir, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  await cp(join(outputDir, oldScript), join(outputDir, newScript));
  await rm(join(outputDir, oldScript));
  const index = join(outputDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace(oldScript, newScript));
  await writeServiceWorker(outputDir);
  server.settings.webDir = outputDir;
  await server.restart();
  await page.reload();

  await expect(page.locator('body script[src]')).toHaveAttribute('src', newScript);
  await expect.poll(() => keptPaths(page)).not.toContain(oldScript);
  await server.stop();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a tile server that is set later is allowed by the kept page too', async ({ openPhone, server }) => {
  const page = await openPhone(undefined, { serviceWorkers: 'allow' });
  await appIsKept(page);
  Object.assign(server.settings, { mapTileUrl: `${server.url}/tiles/{z}/{x}/{y}.png` });
  await server.restart();

  const policies: (string | undefined)[] = [];
  page.on('response', (response) => {
    if (response.request().isNavigationRequest())
      policies.push(response.headers()['content-security-policy']);
  });
  await page.reload();
  await expect.poll(() => policies.at(-1)).toContain(`blob: ${server.url};`);
});

test('a browser that 0.1.0 left with changes waiting upgrades, opens offline, and sends each once', async ({
  openPhone,
  server,
}, { outputDir }) => {
  const sample = (name: string) => inRoot('e2e/node/releases/samples/0.1.0', name);
  const { entries, secrets } = JSON.parse(await readFile(sample('phone.json'), 'utf8'));
  const { projectId } = JSON.parse(await readFile(sample('expected.json'), 'utf8'));
  const pilot = connect(server.url, JSON.parse(secrets['pestwork.1.session']).token);
  const statusesLogged = async (code: string) =>
    (await pilot.listHistory({ projectId })).entries
      .flatMap((entry) =>
        entry.parcelCode === code && entry.action === 'status_change' ? entry.toStatus : [],
      )
      .reverse();

  // That release's worker, database and storage, under a page of one line.
  await cp(inRoot('e2e/support/service-worker-0.1.0.js'), join(outputDir, 'service-worker.js'));
  await cp(inRoot('mobile/public/icon-192.png'), join(outputDir, 'assets/old.png'));
  await writeFile(join(outputDir, 'index.html'), '<img src="/assets/old.png">');
  const { webDir } = server.settings;
  await server.stop();
  await cp(sample('pestwork.sqlite'), sqliteFile(server.settings.dataDir));
  server.clock.set('2026-07-15T04:00:00Z');
  server.settings.webDir = outputDir;
  await server.start();
  await pilot.editProfile({ body: { displayName: '박기사' } });
  const page = await openPhone(undefined, { serviceWorkers: 'allow' });
  await page.evaluate(
    async (stored) => {
      Object.assign(localStorage, stored);
      await navigator.serviceWorker.register('/service-worker.js');
      await navigator.serviceWorker.ready;
    },
    { ...entries, ...secrets },
  );
  expect(await keptPaths(page)).toContain('/assets/old.png');

  await page.context().route('**/changes', (route) => route.abort());
  server.settings.webDir = webDir;
  await server.restart();
  await page.reload();
  await page.getByRole('button', { name: 'Rice field spray' }).click();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([expect.stringMatching(/^workbox/)]);
  expect(await statusesLogged('A-5')).toEqual([]);

  await server.stop();
  await page.goto('/app/sync');
  await expect(page.getByText('A-5').first()).toBeVisible();

  await server.start();
  await page.context().unroute('**/changes');
  await page.reload();
  await expect.poll(() => statusesLogged('A-5')).toEqual(['in_progress', 'interrupted']);
  expect(await statusesLogged('A-4')).toEqual(['in_progress', 'completed']);
});

test('it can be installed, asks for lasting storage, and hints at the Home Screen once', async ({
  openPhone,
  signUp,
}) => {
  const lead = await signUp('Kim');
  const job = await createJob(lead);
  const page = await openPhone(undefined, { serviceWorkers: 'allow' });
  await page.evaluate('navigator.storage.persist = async () => (window.askedToPersist = true); null');
  await page.getByRole('textbox').first().click();
  await signIn(page, lead);
  expect(await page.evaluate('window.askedToPersist')).toBe(true);

  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { icons, display } = JSON.parse(data!);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();

  const hint = page.getByText('Add to Home screen');
  await expect(hint).toBeVisible();
  await page.getByRole('button', { name: 'Hide' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: job.name })).toBeVisible();
  await expect(hint).toBeHidden();
});
