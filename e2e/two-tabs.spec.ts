import { assign, createJob, expect, signIn, test as base } from './support';
import { openRow, openTab, rowOf, statusChanges } from './support/work-mode';

const test = base.extend({
  /** A pilot's browser with the project's list in one tab. As over plain HTTP, it has no `navigator.locks`. */
  crew: async ({ signUp, openPhone }, use) => {
    const [owner, pilot] = [await signUp('Kim'), await signUp('Lee')];
    const job = await createJob(owner, { parcels: 5, members: [pilot] });
    await assign(owner, job, job.parcels, pilot);
    const signedIn = await openPhone(pilot);
    const browser = signedIn.context();
    await browser.addInitScript(() => delete Navigator.prototype.locks);

    async function openList(page) {
      await page.goto('/');
      await openTab(page, job.name, 'Parcels');
      await rowOf(page, 'A-001').waitFor();
      return page;
    }
    const isApi = ({ pathname }) => /^\/(health|me|projects)\b/.test(pathname);
    await use({
      first: await openList(signedIn),
      openAnother: async () => openList(await browser.newPage()),
      loseSignal: () => browser.route(isApi, (route) => route.abort()),
      findSignal: () => browser.unroute(isApi),
      logged: async () => (await statusChanges(owner, job)).map(({ parcelCode }) => parcelCode).sort(),
    });
  },
});

async function complete(page, ...codes) {
  for (const code of codes) {
    const sheet = await openRow(page, code);
    await sheet.getByRole('button', { name: 'Complete' }).click();
    await expect(sheet.getByTestId('sheet-status')).toContainText('Completed');
    await sheet.getByRole('button', { name: 'Close' }).click();
  }
}

const banner = (page) => page.getByTestId('sync-banner');

test('both tabs count all that waits, and the one that stays open sends it', async ({ crew }) => {
  const { first } = crew;
  const second = await crew.openAnother();
  await crew.loseSignal();
  await complete(first, 'A-001', 'A-002', 'A-003');
  await complete(second, 'A-004', 'A-005');
  for (const tab of [first, second]) await expect(banner(tab)).toContainText('Offline – 5 changes pending');

  await second.close();
  await banner(first).getByRole('button').click();
  await crew.findSignal();
  await expect(first.getByText('Everything is sent')).toBeVisible({ timeout: 45_000 });
  expect(await crew.logged()).toEqual(['A-001', 'A-002', 'A-003', 'A-004', 'A-005']);
});

test('a change that is withdrawn in one tab is not sent by the other', async ({ crew }) => {
  const { first } = crew;
  await crew.loseSignal();
  await complete(first, 'A-001');
  const second = await crew.openAnother();
  await expect(banner(second)).toContainText('1 change pending');

  await first.getByRole('button', { name: 'Offline – 1 change pending' }).click();
  await first.getByTestId('change-card').getByRole('button', { name: 'Withdraw' }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(banner(second)).toContainText('no changes pending');

  await crew.findSignal();
  await complete(second, 'A-002');
  await expect.poll(crew.logged).toEqual(['A-002']);
});

test('a tab follows a sign-out and the next sign-in in another', async ({ crew, signUp }) => {
  const { first } = crew;
  const second = await crew.openAnother();
  await first.goto('/');
  await first.getByRole('button', { name: 'Settings' }).click();
  await first.getByRole('button', { name: 'Sign out' }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(second.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await signIn(first, await signUp('Park'));
  await expect(second.getByText('Hello, Park')).toBeVisible();
  await expect(second.getByText(/No projects yet/)).toBeVisible();
});

test('a parcel that is open in both tabs is completed once', async ({ crew }) => {
  const { first } = crew;
  const second = await crew.openAnother();
  await crew.loseSignal();
  const sheet = await openRow(second, 'A-001');
  await complete(first, 'A-001');
  await expect(sheet.getByTestId('sheet-status')).toContainText('Completed');
  await expect(sheet.getByRole('button', { name: 'Complete' })).toHaveCount(0);

  await crew.findSignal();
  await expect.poll(crew.logged).toEqual(['A-001']);
  for (const tab of [first, second]) await expect(banner(tab)).toBeEmpty();
});
