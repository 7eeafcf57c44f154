import { createJob, expect, test } from './support';
import { downloadWorkbook } from './support/files';
import { chooseFromMenu, fill, press, summaryOf } from './support/project-home';

test('Acceptance 2: Create a project', async ({ signUp, openPhone }) => {
  const page = await openPhone(await signUp('Kim'));
  await press(page, 'New project');
  await fill(page, 'Name', 'Rice field spray – May');
  await page.getByLabel('Start date').fill('2027-05-18');
  await page.getByLabel('End date').fill('2027-05-17');
  await press(page, 'Create project');
  await expect(page.getByText('The end must not be before the start.')).toBeVisible();
  await page.getByLabel('Start date').fill('2027-05-15');
  await expect(page.getByText('The end must not be before the start.')).toBeHidden();
  await press(page, 'Create project');
  await expect(summaryOf(page)).toContainText('15 – 17 May');

  await press(page, 'Back');
  const card = page.getByRole('button', { name: /Rice field spray – May/ });
  await expect(card).toContainText('0 parcels');
  await expect(card).toContainText('0%');
});

test('without a connection an edit says so and keeps what was typed', async ({ signUp, openPhone }) => {
  const kim = await signUp('Kim');
  const job = await createJob(kim);
  const page = await openPhone(kim);
  await press(page, new RegExp(job.name));
  await chooseFromMenu(page, 'Edit project');
  await fill(page, 'Name', 'Second spraying');
  await page.context().setOffline(true);
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('No connection to the server.')).toBeVisible();

  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Second spraying' })).toBeVisible();
});

test('the result list and the history can be saved from the question about deleting', async ({
  signUp,
  openPhone,
}) => {
  const [kim, park] = [await signUp('Kim'), await signUp('Park')];
  const job = await createJob(kim, { parcels: 3, members: [park] });
  const page = await openPhone(kim);
  await press(page, new RegExp(job.name));
  await chooseFromMenu(page, 'Edit project');
  await fill(page, 'Name', 'Never saved');
  await press(page, 'Delete project');
  await expect(page.getByRole('dialog')).toContainText(/Rice blast, first round.*3 parcels.*Park/);

  const results = await downloadWorkbook(page.getByRole('button', { name: 'Save the result list first' }));
  expect(results.rows).toHaveLength(4);
  const download = page.waitForEvent('download');
  await press(page, 'Export the history first');
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  await press(page, 'Delete for everyone');
  await expect(page.getByText(/^No projects yet/)).toBeVisible();
  expect((await park.api.listProjects()).projects).toEqual([]);
});
