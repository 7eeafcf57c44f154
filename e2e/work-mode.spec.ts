import { assign, createJob, expect, loadParcels, mark, PLAIN, samplePaddies, test } from './support';
import {
  expectColour,
  labelOf,
  openTab,
  rowOf,
  searchBox,
  spotIn,
  statusChanges,
  tapParcel,
} from './support/work-mode';

test('a parcel is completed in two taps from the map, and a double tap records once', async ({
  signUp,
  openPhone,
}) => {
  const owner = await signUp('Kim');
  const job = await createJob(owner, { parcels: 4 });
  const page = await openPhone(owner, { at: PLAIN });
  await openTab(page, job.name, 'Work');
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: 'Set aircraft' }).click();
  await page.getByRole('textbox', { name: 'Aircraft ID' }).fill('T40-0012');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectColour(page, 'A-002', 'pending');

  const sheet = await tapParcel(page, 'A-002');
  await expect(sheet).toContainText(/m² · [\d,]+ pyeong · Unassigned/);
  await sheet.getByRole('button', { name: 'Complete' }).dblclick({ delay: 60 });

  await expectColour(page, 'A-002', 'completed');
  await expect(sheet).toContainText(/Completed \d\d:\d\d by you · T40-0012 · sent/);
  expect((await spotIn(page, 'A-002')).y).toBeLessThan((await sheet.boundingBox())!.y);
  expect(await statusChanges(owner, job)).toMatchObject([
    { parcelCode: 'A-002', toStatus: 'completed', aircraftId: 'T40-0012', ...PLAIN },
  ]);
});

test('Acceptance 5: Interrupt needs a reason', async ({ signUp, openPhone }) => {
  const [owner, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(owner, { parcels: 6, members: [pilot] });
  await assign(owner, job, job.parcels.slice(0, 3), pilot);
  const page = await openPhone(pilot);
  await openTab(page, job.name, 'Work');
  await expect(page.getByRole('radio', { name: 'Mine 3' })).toBeChecked();

  const sheet = await tapParcel(page, 'A-001');
  await sheet.getByRole('button', { name: 'Interrupt' }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet.getByRole('alert')).toHaveText('This is required.');
  expect(await statusChanges(owner, job)).toEqual([]);

  await sheet.getByRole('textbox', { name: 'Reason for interrupting' }).fill('wind too strong');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expectColour(page, 'A-001', 'interrupted');
  await expect(sheet).toContainText('· sent');
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-entry').filter({ hasText: 'wind too strong' })).toContainText(
    '가온리 101-1',
  );
  expect(await statusChanges(owner, job)).toMatchObject([
    { fromStatus: 'in_progress', toStatus: 'interrupted', reason: 'wind too strong', userName: 'Lee' },
    { fromStatus: 'pending', toStatus: 'in_progress' },
  ]);
});

test("villages show what is done and open up, teammates' work arrives, and the map reopens where it was", async ({
  signUp,
  openPhone,
}) => {
  const [owner, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(owner, { parcels: 750, members: [pilot] });
  const page = await openPhone(owner);
  await openTab(page, job.name, 'Work');
  await page.getByRole('button', { name: 'Not now' }).click();
  const villages = page.getByTestId('map-village');
  await expect(villages.first()).toHaveAccessibleName(/리.* 0% completed$/);

  await villages.first().click();
  await expect(villages).toHaveCount(0);
  const labels = page.getByTestId('map-label');
  await expect(async () => {
    if ((await labels.count()) === 0) await page.getByRole('button', { name: 'Zoom in' }).click();
    await expect(labels.first()).toBeAttached({ timeout: 1500 });
  }).toPass();
  const codesInView = await labels.allTextContents();

  await page.goto('/');
  await openTab(page, job.name, 'Work');
  await expect(labels).toHaveText(codesInView);

  await mark(pilot, job.parcels[0], { status: 'completed' });
  await expect(page.getByTestId('work-progress')).toContainText(/Project 0\.\d%/);
});

test('parcels at one point can each be opened, and a code is never read as markup', async ({
  signUp,
  openPhone,
}) => {
  const owner = await signUp('Kim');
  const markup = '<i>x</i>';
  const point = { address: null, areaM2: 900, polygonWkt: null, ...PLAIN };
  const job = await createJob(owner, {
    parcels: [
      { ...point, code: 'B-1' },
      { ...point, code: 'B-2' },
      { ...point, code: markup, lat: PLAIN.lat - 0.0015 },
    ],
  });
  const page = await openPhone(owner);
  await openTab(page, job.name, 'Work');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(labelOf(page, markup)).toHaveText(markup);

  await page.getByTestId('map-cluster').click();
  await page.getByRole('dialog', { name: '2 parcels here' }).getByRole('button', { name: 'B-2' }).click();
  await page.getByRole('dialog', { name: 'B-2' }).getByRole('button', { name: 'Start' }).click();
  await expect.poll(() => statusChanges(owner, job)).toMatchObject([{ parcelCode: 'B-2' }]);
});

test('the Parcels tab puts the nearest first, filters by text and changes several at once', async ({
  signUp,
  openPhone,
}) => {
  const owner = await signUp('Kim');
  const job = await createJob(owner, { parcels: samplePaddies(12) });
  await mark(owner, job.parcels[0], { status: 'completed' });
  const page = await openPhone(owner, { at: job.parcels[11] });
  await openTab(page, job.name, 'Parcels');
  await expect(rowOf(page, 'A-012')).toContainText('· 0 m');
  await expect(page.getByRole('button', { name: 'Nearest first' })).toBeVisible();

  await searchBox(page).fill('가온리 101');
  await page.getByRole('button', { name: 'Select all 5' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Exclude', exact: true }).click();
  await page.getByRole('radio', { name: 'Beehives nearby' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog', { name: 'Saved for 4 parcels' })).toContainText(
    'Already completed가온리101-1',
  );
  await expect
    .poll(async () =>
      (await loadParcels(owner, job.id)).parcels.filter((p) => p.statusReason === 'Beehives nearby'),
    )
    .toHaveLength(4);
});
