import type { Page } from '@playwright/test';
import { createJob, expect, test } from './support';
import { press } from './support/project-home';

const projectCard = (page: Page, name: string) => page.getByRole('button', { name });

async function openMembers(page: Page, projectName: string) {
  await projectCard(page, projectName).click();
  await press(page, 'Members');
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Join code').fill(code);
  await press(page, 'Join');
}

test('an e-mail invitation is accepted with its code, by that address alone', async ({
  openPhone,
  signUp,
}) => {
  const [lead, pilot, stranger] = [await signUp('Kim'), await signUp('Lee'), await signUp('Park')];
  const job = await createJob(lead);
  const owner = await openPhone(lead);
  await openMembers(owner, job.name);
  await press(owner, 'Invite by e-mail');
  await owner.getByRole('textbox', { name: 'E-mail' }).fill(pilot.email);
  await press(owner, 'Invite');
  const code = await owner.getByTestId('join-code').innerText();
  await press(owner, 'Close');

  const other = await openPhone(stranger);
  await press(other, 'Join with a code');
  await enterCode(other, code);
  await expect(other.getByRole('alert')).toContainText('This code does not work.');

  const invited = await openPhone(pilot);
  await expect(invited.getByText('Invited by Kim')).toBeVisible();
  await press(invited, 'Accept');
  const elsewhere = await stranger.api.invite({ projectId: (await createJob(stranger)).id, body: {} });
  await enterCode(invited, elsewhere.invitation.code);
  await expect(invited.getByRole('alert')).toContainText('This code is for another project.');
  await enterCode(invited, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(invited.getByRole('heading', { name: job.name })).toBeVisible();
  await expect(owner.getByRole('button', { name: 'Remove Lee' })).toBeVisible();
});

test('a shared code can be copied, and stops working when revoked or after 7 days', async ({
  openPhone,
  signUp,
  server,
}) => {
  const [lead, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(lead);
  const owner = await openPhone(lead, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openMembers(owner, job.name);
  await press(owner, 'Share a join code');
  const revoked = await owner.getByTestId('join-code').innerText();
  await press(owner, 'Send the code');
  await expect(owner.getByText('Copied.')).toBeVisible();
  expect(await owner.evaluate(() => navigator.clipboard.readText())).toContain(revoked);
  await press(owner, 'Revoke this code');
  await press(owner, 'Share a join code');
  const expiring = await owner.getByTestId('join-code').innerText();
  expect(expiring).not.toBe(revoked);

  const page = await openPhone(pilot);
  async function expectRefusal(code: string) {
    await press(page, 'Join with a code');
    await enterCode(page, code);
    await expect(page.getByRole('alert')).toContainText('This code does not work.');
    await press(page, 'Close');
  }
  await expectRefusal(revoked);
  server.clock.advance(7 * 86_400_000 + 1000);
  await expectRefusal(expiring);
});

test('removing a member closes the project on their phone', async ({ openPhone, signUp }) => {
  const [lead, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(lead, { parcels: 3, members: [pilot] });
  const [owner, member] = [await openPhone(lead), await openPhone(pilot)];
  await projectCard(member, job.name).click();

  await openMembers(owner, job.name);
  await expect(owner.getByRole('img', { name: 'Online', exact: true })).toHaveCount(2);
  await press(owner, 'Remove Lee');
  await press(owner, 'Remove');

  await expect(member.getByText(`You no longer have access to “${job.name}”.`)).toBeVisible();
  await expect(member.getByText('No projects yet')).toBeVisible();
  await expect(owner.getByRole('heading', { name: 'Team (1)' })).toBeVisible();
});

test('a member can leave, and is offered none of the owner’s actions', async ({ openPhone, signUp }) => {
  const [lead, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(lead, { members: [pilot] });
  const page = await openPhone(pilot);
  await openMembers(page, job.name);
  await expect(page.getByRole('heading', { name: 'Team (2)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove|Invite|Share/ })).toHaveCount(0);

  await press(page, 'Leave project');
  await press(page, 'Leave');

  await expect(page.getByText(`You left “${job.name}”.`)).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect((await lead.api.readProject({ projectId: job.id })).members).toHaveLength(1);
});
