import { groupByVillage } from '@pestwork/core';
import { applyChanges, changesFor } from '../scripts/samples/crew';
import { seasonParcels } from '../scripts/samples/season';
import { createJob, expect, test } from './support';
import { openTab } from './support/work-mode';

/** How much of what is drawn beneath the badges is the green of completed work. */
const greenShare = (page) =>
  page.locator('.map-backdrop canvas').evaluateAll((tiles) => {
    let [green, drawn] = [0, 0];
    for (const tile of tiles.filter(({ width }) => width > 0)) {
      const { data } = tile.getContext('2d').getImageData(0, 0, tile.width, tile.height);
      for (let at = 0; at < data.length; at += 4) {
        if (data[at + 3] < 64) continue;
        drawn++;
        if (data[at + 1] > 2 * data[at]) green++;
      }
    }
    return green / drawn;
  });

test('zoomed out, villages show their progress over every outline, and a tap leads to a lot', async ({
  signUp,
  openPhone,
}) => {
  const owner = await signUp('Kim', { sharesLocation: false });
  const job = await createJob(owner, { parcels: seasonParcels(1000) });
  const villages = new Map(groupByVillage(job.parcels).map(({ name, parcels }) => [name, parcels]));
  const complete = (parcels) =>
    applyChanges(
      owner,
      job.id,
      parcels.flatMap((parcel) => changesFor(parcel, { status: 'completed' })),
    );
  await complete(villages.get('들녘리'));

  const page = await openPhone(owner);
  await openTab(page, job.name, 'Work');
  await expect(page.getByTestId('map-village')).toHaveCount(villages.size);
  await expect(page.getByRole('img', { name: '들녘리, 100%' })).toBeInViewport();
  await expect.poll(() => greenShare(page)).toBeCloseTo(0.18, 1);

  await complete(villages.get('솔뫼리'));
  await expect.poll(() => greenShare(page)).toBeCloseTo(0.5, 1);

  await page.getByRole('img', { name: /^신리, 0%/ }).tap();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByTestId('map-label').getByText('101-4', { exact: true }).tap();
  await expect(page.getByRole('dialog', { name: '신리 101-4' })).toBeVisible();
});
