import type { Page } from '@playwright/test';
import { createJob, expect, signIn, test } from './support';
import { press } from './support/project-home';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

test('Acceptance 1: Start from empty', async ({ openPhone }) => {
  const page = await openPhone();
  await submitSignIn(page, 'Lead@Example.com', 'first-season');
  await expect(page.getByRole('dialog')).toContainText('lead@example.com');
  await press(page, 'Create account');

  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await page.getByLabel('Display name').fill('김팀장');
  await page.getByLabel('Organisation').fill('새들 방제단');
  await press(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Hello, 김팀장' })).toBeVisible();
  await expect(page.getByText('No projects yet – create one or accept an invitation.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('새들 방제단')).toBeVisible();
});

test('a failed sign-in says why, keeps what was typed and can be retried', async ({
  openPhone,
  signUp,
  server,
}) => {
  const lead = await signUp('Kim');
  const page = await openPhone();

  await submitSignIn(page, lead.email, 'not-the-password');
  await expect(page.getByRole('alert')).toContainText('The password is not right.');

  await server.stop();
  await submitSignIn(page, lead.email, lead.password);
  await expect(page.getByRole('alert')).toContainText('No connection to the server.');
  await server.start();
  await press(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Hello, Kim' })).toBeVisible();
});

test('a new password works, and signs the other phones out', async ({ openPhone, signUp }) => {
  const lead = await signUp('Kim');
  const [page, otherPhone] = [await openPhone(lead), await openPhone(lead)];

  await press(page, 'Settings');
  await press(page, 'Change password');
  await page.getByLabel('Current password').fill('not-the-password');
  await page.getByLabel('New password').fill('second-season');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The current password is not right.');
  await page.getByLabel('Current password').fill(lead.password);
  await press(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();

  await otherPhone.reload();
  await expect(otherPhone.getByText('You were signed out.')).toBeVisible();
  await expect(otherPhone.getByLabel('E-mail')).toHaveValue(lead.email);

  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, { email: lead.email, password: 'second-season' });
  await expect(page.getByRole('heading', { name: 'Hello, Kim' })).toBeVisible();
});

test('deleting an account names the projects that go with it', async ({ openPhone, signUp }) => {
  const [lead, pilot] = [await signUp('Kim'), await signUp('Lee')];
  await createJob(lead, { name: 'Kim’s paddies', parcels: 2, members: [pilot] });
  await createJob(pilot, { name: 'Lee’s orchard', members: [lead] });
  const page = await openPhone(lead);

  await press(page, 'Settings');
  await press(page, 'Delete my account and data');
  await expect(page.getByRole('dialog')).toContainText('Kim’s paddies · 2 parcels');
  await expect(page.getByRole('dialog')).not.toContainText('Lee’s orchard');
  await press(page, 'Delete for good');

  await submitSignIn(page, lead.email, lead.password);
  await expect(page.getByRole('dialog', { name: 'Create an account?' })).toBeVisible();
  expect((await pilot.api.listProjects({})).projects.map(({ name }) => name)).toEqual(['Lee’s orchard']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lead.id);
});

test('the language follows the device until one is chosen', async ({ openPhone, signUp }) => {
  const page = await openPhone(await signUp('김팀장'), { locale: 'ko-KR' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');

  await press(page, '설정');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.goto('/');
  await press(page, 'Settings');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await page.getByRole('radio', { name: 'Device' }).click();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
});

test('a sheet takes the keyboard’s focus, and Escape gives it back', async ({ openPhone, signUp }) => {
  const page = await openPhone(await signUp('Kim'), { isMobile: false, hasTouch: false });
  await press(page, 'Settings');
  await page.getByRole('button', { name: 'Edit profile' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Profile' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeFocused();
});
