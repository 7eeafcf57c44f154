import { addDays, koreanDay } from '@pestwork/core';
import { seasonParcels } from '../scripts/samples/season';
import { assign, createJob, expect, mark, test } from './support';
import { expectRecordsToAgree } from './support/agreement';
import { fill, press, shareOf } from './support/project-home';
import { openRow, openTab, rowOf, titleOf } from './support/work-mode';

/** Park has all the parcels, and the lead has Home open. */
async function startJob({ signUp, openPhone }, count) {
  const [kim, park, lee] = await Promise.all(['Kim', 'Park', 'Lee'].map((name) => signUp(name)));
  const job = await createJob(kim, { parcels: seasonParcels(count), members: [park, lee] });
  await assign(kim, job, job.parcels, park);
  const lead = await openPhone(kim);
  await press(lead, new RegExp(job.name));
  return { job, park, lead };
}

async function tapEach(page, ...buttons) {
  for (const name of buttons) await press(page, name);
}

const goTo = (page, name) => page.getByRole('tab', { name }).click();

test('a reset is asked for and granted', async ({ signUp, openPhone }) => {
  const { job, park, lead } = await startJob({ signUp, openPhone }, 3);
  const [right, wrong] = job.parcels;
  for (const parcel of [right, wrong]) await mark(park, parcel, { status: 'completed' });
  const pilot = await openPhone(park);
  await openTab(pilot, job.name, 'Parcels');
  const sheet = await openRow(pilot, wrong);
  await tapEach(pilot, 'Marked by mistake', 'Ask for a reset');

  await tapEach(lead, '1 to decide', `Accept, ${titleOf(wrong)}`);
  await expect(sheet.getByTestId('sheet-status')).toContainText('Pending');
  await press(lead, 'Back');
  await expectRecordsToAgree(lead, { Park: [right] });
});

test('59 parcels are recorded for a pilot with a dead phone, on the day flown, in five taps', async ({
  signUp,
  openPhone,
}) => {
  const { job, lead } = await startJob({ signUp, openPhone }, 59);
  const flown = `${addDays(koreanDay(Date.now()), -1)}T06:00`;

  await shareOf(lead, 'Park').click();
  await tapEach(lead, 'Select all 59', 'More actions', 'Correct the record');
  await lead.getByLabel('When').fill(flown);
  await fill(lead, 'Aircraft', 'T40-2');
  await fill(lead, 'Reason', 'Phone ran out of battery');
  await press(lead, 'Record 59 parcels as sprayed');

  await goTo(lead, 'Home');
  for (const row of await expectRecordsToAgree(lead, { Park: job.parcels, Kim: [] })) {
    expect(row).toMatchObject({ 'Aircraft ID': 'T40-2', 'Sprayed at (KST)': new Date(`${flown}Z`) });
  }
});

test('a started parcel is called off, with no completion in History', async ({ signUp, openPhone }) => {
  const { job, park, lead } = await startJob({ signUp, openPhone }, 3);
  const [done, started] = job.parcels;
  await mark(park, done, { status: 'completed' });
  await mark(park, started, { status: 'interrupted', reason: 'Beehives nearby' });

  await rowOf(lead, started).click();
  await tapEach(lead, 'More actions', 'Correct the record');
  await lead.getByRole('radio', { name: 'Called off' }).click();
  await fill(lead, 'Reason', 'The hives stay until August');
  await tapEach(lead, 'Record 1 parcel as called off', 'Close');

  const results = await expectRecordsToAgree(lead, { Park: [done] });
  expect(results[1]).toMatchObject({
    Status: expect.stringContaining('Excluded'),
    Reason: 'The hives stay until August',
  });
  await goTo(lead, 'History');
  const entries = lead.getByTestId('history-entry').filter({ hasText: titleOf(started) });
  await expect(entries.first()).toContainText('The hives stay until August');
  await expect(entries.filter({ hasText: 'Completed' })).toHaveCount(0);
});

test('40 refused completions are settled in three taps by the lead, and none by the pilot', async ({
  signUp,
  openPhone,
}) => {
  test.slow();
  const { job, park, lead } = await startJob({ signUp, openPhone }, 40);
  const pilot = await openPhone(park);
  await openTab(pilot, job.name, 'Parcels');
  await press(pilot, 'Select all 40');
  await pilot.context().setOffline(true);
  await press(pilot, 'Complete');
  await pilot
    .getByRole('dialog')
    .getByRole('button', { name: /^(Complete|Save)/ })
    .click();

  await press(lead, "Hand over Park's unfinished parcels");
  await lead.getByRole('dialog').getByRole('button', { name: /^Lee/ }).click();
  await expect(lead.getByText('40 parcels assigned to Lee')).toBeVisible();
  await pilot.context().setOffline(false);
  await expect(pilot.getByTestId('parcel-row')).toHaveCount(0);

  await tapEach(lead, '40 to decide', 'Accept all 40', 'Accept');
  await expect(lead.getByText(/^Nothing to decide/)).toBeVisible();
  await press(lead, 'Back');
  await expectRecordsToAgree(lead, { Park: job.parcels, Lee: [] });
  await expect(rowOf(pilot, job.parcels[0])).toContainText('Completed');
  await expect(pilot.getByTestId('sync-banner')).toBeHidden();
});
