import { createJob, expect, loadParcels, test } from './support';
import { expectColour, openTab, statusChanges, tapParcel, titleOf } from './support/work-mode';

const CONFLICT = 'Updated by another member – review and retry';

const stored = async (owner, job, code) =>
  (await loadParcels(owner, job.id)).parcels.find((parcel) => parcel.code === code);

async function complete(page, code) {
  const sheet = await tapParcel(page, code);
  await sheet.getByRole('button', { name: 'Complete' }).click();
  await expect(sheet).toContainText('not sent yet');
  await sheet.getByRole('button', { name: 'Close' }).click();
}

test('Acceptance 8: Offline change', async ({ signUp, openPhone }) => {
  const [owner, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(owner, { parcels: 4, members: [pilot] });
  const [lead, field] = [await openPhone(owner), await openPhone(pilot)];
  for (const page of [lead, field]) {
    await openTab(page, job.name, 'Work');
    await expectColour(page, 'A-003', 'pending');
  }

  await field.context().setOffline(true);
  await complete(field, 'A-003');
  await expect(field.getByTestId('sync-banner')).toContainText('Offline – 1 change pending');
  await expect(field.getByTestId('work-progress')).toContainText('Includes changes not sent yet');
  await expectColour(field, 'A-003', 'completed');
  expect(await stored(owner, job, 'A-003')).toMatchObject({ status: 'pending' });

  await field.context().setOffline(false);
  await expectColour(lead, 'A-003', 'completed');
  await expect(field.getByTestId('sync-banner')).toBeEmpty();
});

test('Acceptance 9: Conflict', async ({ signUp, openPhone }) => {
  const [owner, lee, park] = [await signUp('Kim'), await signUp('Lee'), await signUp('Park')];
  const job = await createJob(owner, { parcels: 4, members: [lee, park] });
  const [first, second] = [await openPhone(lee), await openPhone(park)];
  for (const page of [first, second]) await openTab(page, job.name, 'Work');
  const [firstSheet, secondSheet] = [await tapParcel(first, 'A-001'), await tapParcel(second, 'A-001')];
  // Both save between two polls.
  await second.route('**/parcels?*', () => {});

  await firstSheet.getByRole('button', { name: 'Interrupt' }).click();
  await firstSheet.getByRole('radio', { name: 'Rain' }).click();
  await firstSheet.getByRole('button', { name: 'Save' }).click();
  await expect(firstSheet).toContainText('· sent');
  await secondSheet.getByRole('textbox', { name: 'Add a note' }).fill('north edge by hand');
  await secondSheet.getByRole('button', { name: 'Complete' }).click();

  const review = secondSheet.getByTestId('review-card');
  await expect(review.getByRole('alert')).toHaveText(CONFLICT);
  await expect(review).toContainText(/You, .*Completed.*north edge by hand.*Lee, .*Interrupted.*Rain/);
  await expect(second.getByTestId('sync-banner')).toContainText(CONFLICT);
  await expect(secondSheet.getByTestId('sheet-status')).toContainText('Interrupted');

  await review.getByRole('button', { name: 'Retry' }).click();
  await expect
    .poll(() => stored(owner, job, 'A-001'))
    .toMatchObject({ status: 'completed', completedBy: park.id, note: 'north edge by hand' });
  await expect(second.getByTestId('sync-banner')).toBeEmpty();
});

test('a reload with the API unreachable keeps the map and the waiting changes', async ({
  signUp,
  openPhone,
}) => {
  const owner = await signUp('Kim');
  const job = await createJob(owner, { parcels: 4 });
  const page = await openPhone(owner);
  await openTab(page, job.name, 'Work');
  await expectColour(page, 'A-001', 'pending');

  await page.route(
    ({ pathname }) => /^\/(health|me|projects|parcels)\b/.test(pathname),
    (route) => route.abort(),
  );
  await expect(page.getByTestId('sync-banner')).toContainText('Offline');
  await complete(page, 'A-001');
  await complete(page, 'A-002');
  await page.goto('/');
  await openTab(page, job.name, 'Work');
  await expectColour(page, 'A-001', 'completed');

  await page.getByRole('button', { name: 'Offline – 2 changes pending' }).click();
  await page
    .getByTestId('change-card')
    .filter({ hasText: titleOf('A-002') })
    .getByRole('button', { name: 'Withdraw' })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByTestId('change-card')).toHaveCount(1);

  await page.unrouteAll();
  await expect(page.getByText('Everything is sent')).toBeVisible({ timeout: 45_000 });
  expect(await statusChanges(owner, job)).toMatchObject([{ parcelCode: 'A-001', toStatus: 'completed' }]);
});

test('leaving the page sends a change that is still held', async ({ signUp, openPhone }) => {
  const owner = await signUp('Kim');
  const job = await createJob(owner, { parcels: 4 });
  const page = await openPhone(owner);
  await openTab(page, job.name, 'Work');
  const sheet = await tapParcel(page, 'A-001');
  await sheet.getByRole('button', { name: 'Complete' }).click();
  await sheet.getByRole('button', { name: /^Undo/ }).waitFor();
  await page.goto('about:blank');
  await expect.poll(() => stored(owner, job, 'A-001')).toMatchObject({ status: 'completed' });
});
