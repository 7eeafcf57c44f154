import type { Page } from '@playwright/test';
import { seasonParcels } from '../scripts/samples/season';
import { appIsKept, createJob, expect, loadParcels, SAMPLE_PASSWORD, signIn, test } from './support';
import { slowDown } from './support/slow-connection';
import { wordsIn } from './support/words';

const ko = wordsIn('ko');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The fonts that the browser really drew this text with. */
async function fontsDrawing(page: Page, text: string) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.setAttribute('id', 'drawn'));
  const devtools = await page.context().newCDPSession(page);
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const node = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector: '#drawn' });
  const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', node);
  return [...new Set(fonts.map(({ familyName }) => familyName))];
}

test('on a slow connection, a link leads through sign-up to a completed parcel, and then all opens offline', async ({
  openPhone,
  signUp,
  server,
}) => {
  const lead = await signUp('Kim');
  const job = await createJob(lead, { name: '7월 공동방제', parcels: seasonParcels(60) });
  const office = await openPhone(lead, {
    address: `/app/projects/${job.id}/members`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(office, 'Share a join code').click();
  await button(office, 'Send the code').click();
  await expect(office.getByText('Copied.')).toBeVisible();
  const message = await office.evaluate(() => navigator.clipboard.readText());
  const link = /http\S+/.exec(message)![0];

  const page = await openPhone(undefined, {
    address: 'about:blank',
    locale: 'ko-KR',
    serviceWorkers: 'allow',
  });
  const received = await slowDown(page);
  await page.goto(link, { waitUntil: 'commit' });
  await page.getByLabel(ko.signIn.email).fill('pilot@example.com');
  await page.locator('input[type=password]').fill(SAMPLE_PASSWORD);
  await button(page, ko.signIn.submit).click();
  await button(page, ko.signIn.create).click();
  expect(received(), 'bytes of both scripts, the page and its first fonts').toBeLessThan(900_000);
  // 똠 and 쀍 are in neither the app's words nor everyday Korean.
  await page.getByLabel(ko.profile.displayName).fill('곽똠쀍');
  await button(page, ko.profile.continue).click();

  await expect(page.getByRole('dialog')).toContainText(job.name);
  await button(page, ko.joining.join).click();
  await page.getByRole('tab', { name: ko.tabs.Parcels }).click();
  await page.getByTestId('parcel-row').first().click();
  await page.getByRole('dialog').getByRole('button', { name: '완료', exact: true }).click();
  const statuses = async () => (await loadParcels(lead, job.id)).parcels.map(({ status }) => status);
  await expect.poll(statuses).toContain('completed');

  await appIsKept(page);
  await server.stop();
  await page.context().setOffline(true);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  const project = `/app/projects/${job.id}`;
  const title = (name: string) => page.getByRole('heading', { name, level: 1 });
  for (const [address, content] of [
    [project, title(job.name)],
    [`${project}/work`, page.locator('[data-testid=parcel-map] canvas').first()],
    [`${project}/parcels`, page.getByTestId('parcel-row').first()],
    [`${project}/history`, title(ko.tabs.History)],
    [`${project}/members`, title(ko.members.title)],
    ['/app/settings', title(ko.settings.title)],
    ['/app/sync', title(ko.syncStatus.title)],
    ['/', page.getByRole('button', { name: job.name })],
  ] as const) {
    await page.goto(address);
    await expect(content, address).toBeVisible();
  }
  expect(await page.evaluate(() => document.documentElement.scrollHeight - innerHeight)).toBe(0);
  await expect.poll(() => fontsDrawing(page, '곽똠쀍')).toEqual(['PestworkKR']);
});

test('in KakaoTalk’s browser, the phone’s own is offered with the link, and again before a download', async ({
  openPhone,
  signUp,
  server,
}) => {
  const lead = await signUp('Kim');
  const job = await createJob(lead, { parcels: 1 });
  const userAgent = 'Mozilla/5.0 (Linux; Android 14; wv) Chrome/130.0 Mobile Safari/537.36 KAKAOTALK/10.9.5';

  const invited = await openPhone(undefined, { address: '/?join=K7M2PX', userAgent });
  // Held back, since nothing here answers to KakaoTalk's scheme.
  await invited.evaluate(`navigation.onnavigate = (event) => {
    window.leftFor = event.destination.url;
    if (!event.destination.sameDocument) event.preventDefault();
  }; null`);
  await button(invited, 'Open in browser').click();
  const link = encodeURIComponent(`${server.url}/?join=K7M2PX`);
  expect(await invited.evaluate('window.leftFor')).toBe(`kakaotalk://web/openExternal?url=${link}`);

  const page = await openPhone(undefined, { address: `/app/projects/${job.id}/history`, userAgent });
  await button(page, 'Stay here').click();
  await signIn(page, lead);
  await button(page, 'Export Excel').click();
  await expect(page.getByRole('dialog')).toContainText('may not save this file');
  const download = page.waitForEvent('download');
  await button(page, 'Stay here').click();
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
});
