import { addDays, koreanDay, parcelTitle } from '@pestwork/core';
import type { Page } from '@playwright/test';
import { applyChanges, changesFor, createJob, expect, mark, test } from './support';
import { downloadWorkbook } from './support/files';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const entries = (page: Page) => page.getByTestId('history-entry');

async function openShortcut(page: Page, projectName: string, shortcut: 'History' | 'Report') {
  await page.getByRole('button', { name: projectName }).click();
  await button(page, shortcut).click();
}

test('Acceptance 10: History export', async ({ openPhone, signUp }) => {
  const lead = await signUp('김팀장');
  const job = await createJob(lead, { name: '벼 공동방제', parcels: 1 });
  await mark(lead, job.parcels[0], { status: 'completed', clientTime: new Date().toISOString() });
  const page = await openPhone(lead);
  await openShortcut(page, job.name, 'History');
  await expect(entries(page)).toHaveCount(3);

  const { name, rows } = await downloadWorkbook(button(page, 'Export Excel'));
  expect(name).toMatch(/^벼 공동방제_작업이력_.*\.xlsx$/);
  expect(rows.slice(1).map((row) => row.slice(0, 4))).toEqual([
    [expect.any(Date), '김팀장', '상태 변경 Status change', 'A-001'],
    [expect.any(Date), '김팀장', '필지 가져오기 Import', null],
    [expect.any(Date), '김팀장', '프로젝트 생성 Project created', null],
  ]);
  await expect(entries(page).filter({ hasText: 'History exported' })).toContainText('3 rows');
});

test('History follows new work, filters by member, action and date, and pages to its end', async ({
  openPhone,
  signUp,
}) => {
  const [lead, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(lead, { parcels: 130, members: [pilot] });
  const [windy, ...rest] = job.parcels;
  await applyChanges(
    lead,
    job.id,
    rest.flatMap((parcel) => changesFor(parcel, { status: 'completed' })),
  );
  const page = await openPhone(pilot);
  await openShortcut(page, job.name, 'History');
  await expect(entries(page).first()).toBeVisible();

  await mark(pilot, windy, { status: 'interrupted', reason: 'wind too strong', lat: 35.78, lng: 126.8 });
  await expect(entries(page).filter({ hasText: 'wind too strong' })).toContainText(
    new RegExp(`Lee.*${parcelTitle(windy)}.*Interrupted.*35.78000, 126.80000`),
  );
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Project created')).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(page, 'Member').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Lee' }).click();
  await expect(entries(page)).toHaveCount(3);
  await button(page, 'Action').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Status changed' }).click();
  await expect(entries(page)).toHaveCount(2);
  expect((await downloadWorkbook(button(page, 'Export Excel'))).rows).toHaveLength(3);

  await button(page, 'Date').click();
  await page.getByLabel('From', { exact: true }).fill(addDays(koreanDay(Date.now()), 2));
  await button(page, 'Apply').click();
  await expect(page.getByText('No actions match these filters.')).toBeVisible();
  await button(page, 'Clear the filters').click();
  await expect(page.getByText('History exported')).toBeVisible();
});

async function completedJob(lead) {
  const job = await createJob(lead, { parcels: 4, defaultPesticide: 'Tricyclazole' });
  await mark(lead, job.parcels[0], { status: 'completed' });
  await mark(lead, job.parcels[1], { status: 'excluded', reason: 'beehives' });
  await mark(lead, job.parcels[2], { status: 'completed' });
  return job;
}

test('Acceptance 11: Report blocked and produced', async ({ openPhone, signUp }) => {
  const lead = await signUp('Kim', { operatorRegNo: '2027-12' });
  const job = await completedJob(lead);
  const page = await openPhone(lead);
  await openShortcut(page, job.name, 'Report');
  await page.getByLabel('Dose (L/ha)').fill('8');
  await button(page, 'Generate report').click();
  await expect(page.getByText('The report needs: Aircraft ID.')).toBeVisible();

  await page.getByLabel('Aircraft ID').fill('C4CM-0001');
  const summarised = Number((await page.getByTestId('report-total').innerText()).replace(/,| m²/g, ''));
  const { rows } = await downloadWorkbook(button(page, 'Generate report'));
  expect(summarised).toBe(job.parcels[0].areaM2 + job.parcels[2].areaM2);
  expect(rows.slice(9).map((row) => [row[2], row[5], row[6], row[10]])).toEqual([
    ['A-001', job.parcels[0].areaM2, 'Tricyclazole', 'C4CM-0001'],
    ['A-003', job.parcels[2].areaM2, 'Tricyclazole', 'C4CM-0001'],
    [null, summarised, null, null],
  ]);
  expect((await downloadWorkbook(page.getByRole('button', { name: /^Get the report for/ }))).rows).toEqual(
    rows,
  );
});

test('the summary follows the period, and a report whose file was lost is not recorded twice', async ({
  openPhone,
  signUp,
}) => {
  const lead = await signUp('Kim', { operatorRegNo: '2027-12' });
  const job = await completedJob(lead);
  const page = await openPhone(lead);
  await openShortcut(page, job.name, 'Report');
  await page.getByLabel('To', { exact: true }).fill(job.startDate);
  await expect(page.getByText('2 completed parcels are outside this period.')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill(job.endDate);
  await page.getByLabel('Aircraft ID').fill('C4CM-0001');
  await page.getByLabel('Dose (L/ha)').fill('8');

  await page.route('**/reports/*/file', (route) => route.abort(), { times: 1 });
  await button(page, 'Generate report').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await downloadWorkbook(button(page, 'Generate report'));
  const { entries: logged } = await lead.api.listHistory({ projectId: job.id, query: { action: 'report' } });
  expect(logged).toHaveLength(1);
});
