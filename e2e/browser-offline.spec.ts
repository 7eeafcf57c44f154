import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { createJob, expect, test } from './support';

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await (await caches.open('app-files')).keys();
    return kept.map(({ url }) => new URL(url).pathname);
  });

const appIsKept = (page: Page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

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
  expect((await keptPaths(page)).filter((path) => !/^\/(assets|_expo)\//.test(path))).toEqual(['/']);
});

test('a new release shows on the next load, and replaces the kept one', async ({ openPhone, server }, {
  outputDir,
}) => {
  const page = await openPhone(undefined, { serviceWorkers: 'allow' });
  await appIsKept(page);
  const oldScript = (await page.locator('script[src]').getAttribute('src'))!;
  const newScript = oldScript.replace('.js', '0.js');

  await cp(server.settings.webDir!, outputDir, { recursive: true });
  await cp(join(outputDir, oldScript), join(outputDir, newScript));
  const index = join(outputDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace(oldScript, newScript));
  server.settings.webDir = outputDir;
  await server.restart();
  await page.reload();

  await expect(page.locator('script[src]')).toHaveAttribute('src', newScript);
  await expect.poll(() => keptPaths(page)).not.toContain(oldScript);
  await server.stop();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
