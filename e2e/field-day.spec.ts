import { seasonParcels } from '../scripts/samples/season';
import { assign, createJob, expect, test } from './support';
import { press } from './support/project-home';
import {
  completeInTurn,
  expectColour,
  findOnMap,
  openRow,
  openTab,
  searchBox,
  statusChanges,
  tapParcel,
} from './support/work-mode';

const smallPhone = { viewport: { width: 360, height: 640 } };

/** A pilot with the first village of a co-op's list, on a small phone. */
async function startDay({ signUp, openPhone }, tab) {
  const [owner, pilot] = [await signUp('Kim'), await signUp('Lee')];
  const job = await createJob(owner, { parcels: seasonParcels(300), members: [pilot] });
  await assign(owner, job, job.parcels.slice(0, 180), pilot);
  const page = await openPhone(pilot, smallPhone);
  await openTab(page, job.name, tab);
  return { owner, job, page };
}

test('five parcels down a row take two taps each', async ({ signUp, openPhone }) => {
  const { owner, job, page } = await startDay({ signUp, openPhone }, 'Work');
  const row = job.parcels.slice(0, 5);
  await findOnMap(page, row[0]);
  await completeInTurn(page, row);
  await expect
    .poll(async () => (await statusChanges(owner, job)).reverse())
    .toMatchObject(row.map(({ code }) => ({ parcelCode: code, toStatus: 'completed' })));
});

test('a grower is found by the end of their phone number, offline, and shown on the map', async ({
  signUp,
  openPhone,
}) => {
  const { job, page } = await startDay({ signUp, openPhone }, 'Parcels');
  const { grower, growerPhone } = job.parcels[200];
  const theirs = job.parcels.filter((parcel) => parcel.growerPhone === growerPhone);
  await searchBox(page).waitFor();
  await page.context().setOffline(true);

  await searchBox(page).fill(growerPhone.slice(-4));
  await press(page, `Show ${theirs.length} in All`);
  await expect(page.getByTestId('parcel-row')).toHaveCount(theirs.length);
  const sheet = await openRow(page, theirs[0]);
  await expect(sheet.getByRole('button', { name: `Call ${grower}` })).toBeInViewport();

  await press(page, 'Show on map');
  await expectColour(page, theirs[0], 'pending');
  await expect(sheet).toContainText(theirs[0].code);
});

test('a caution reaches a pilot who then goes offline', async ({ signUp, openPhone }) => {
  const { owner, job, page } = await startDay({ signUp, openPhone }, 'Parcels');
  const [parcel, caution] = [job.parcels[1], '남쪽 둑에 벌통 12통'];
  await searchBox(page).waitFor();
  await owner.api.editParcel({ projectId: job.id, parcelId: parcel.id, body: { caution } });
  await expect(page.getByTestId('parcel-row').getByText(caution)).toBeVisible();

  await page.route(
    ({ pathname }) => /^\/(health|me|projects|parcels)\b/.test(pathname),
    (route) => route.abort(),
  );
  await expect(page.getByTestId('sync-banner')).toContainText('Offline');
  await page.goto('/');
  await openTab(page, job.name, 'Work');
  const sheet = await findOnMap(page, parcel);
  const [warning, start] = [sheet.getByText(caution), sheet.getByRole('button', { name: 'Start' })];
  await expect(warning).toBeInViewport({ ratio: 1 });
  expect((await warning.boundingBox()).y).toBeLessThan((await start.boundingBox()).y);
  await expect(page.getByTestId('map-caution').first()).toBeVisible();

  // What a keyboard leaves of the screen.
  await page.setViewportSize({ width: 360, height: 300 });
  await expect(sheet.getByRole('button', { name: 'Exclude' })).toBeInViewport({ ratio: 1 });
});

test('a wrong tap is undone, also after Next, and never logged', async ({ signUp, openPhone }) => {
  const { owner, job, page } = await startDay({ signUp, openPhone }, 'Work');
  const [wrong, right] = job.parcels;
  await findOnMap(page, wrong);

  await press(page, 'Complete');
  await press(page, /^Undo \(\d\)$/);
  await expectColour(page, wrong, 'pending');

  await press(page, 'Complete');
  await press(page, /^Next/);
  await press(page, /^Undo \(\d\)$/);
  await press(page, 'Close');
  await press(page, 'Not now');
  await expectColour(page, wrong, 'pending');

  const sheet = await tapParcel(page, right);
  await press(page, 'Complete');
  await expect(sheet).toContainText('· sent');
  expect(await statusChanges(owner, job)).toMatchObject([{ parcelCode: right.code }]);
});

test('ticking leaves room for the list on a small phone', async ({ signUp, openPhone }) => {
  const { page } = await startDay({ signUp, openPhone }, 'Parcels');
  await press(page, 'Select all 180');
  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('parcel-row').nth(2)).toBeInViewport({ ratio: 1 });
});
