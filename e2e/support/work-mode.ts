import { parcelLabel, parcelTitle, type Status } from '@pestwork/core';
import { expect, type Page } from '@playwright/test';
import type { Job, Person } from '../../scripts/samples/crew';
import { samplePaddies } from '../../scripts/samples/paddies';

const statusColors: Record<Status, string> = {
  pending: '#6B7280',
  in_progress: '#2563EB',
  completed: '#15803D',
  interrupted: '#F97316',
  excluded: '#DC2626',
};

export async function openTab(page: Page, projectName: string, tab: 'Work' | 'Parcels') {
  await page.getByRole('button', { name: projectName }).click();
  await page.getByRole('tab', { name: tab }).click();
}

/** A parcel, or the code of one of those that `createJob` makes from a count. */
type Named = string | { code: string; address?: string | null };

const paddies = samplePaddies(250);

const parcelOf = (named: Named) =>
  typeof named === 'string' ? (paddies.find(({ code }) => code === named) ?? { code: named }) : named;

export const titleOf = (parcel: Named) => parcelTitle(parcelOf(parcel));

export const sheetOf = (page: Page, parcel: Named) =>
  page.getByRole('dialog', { name: titleOf(parcel), exact: true });

export const labelOf = (page: Page, parcel: Named) =>
  page.getByTestId('map-label').getByText(parcelLabel(parcelOf(parcel)), { exact: true });

/** A spot inside the paddy, just clear of its label, once the map has stopped moving. */
export async function spotIn(page: Page, parcel: Named) {
  await labelOf(page, parcel).click({ trial: true });
  const box = (await labelOf(page, parcel).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height + 8 };
}

/** Taps the drawn outline itself, and gives the sheet that opens. */
export async function tapParcel(page: Page, parcel: Named) {
  const { x, y } = await spotIn(page, parcel);
  await page.touchscreen.tap(x, y);
  await sheetOf(page, parcel).waitFor();
  return sheetOf(page, parcel);
}

export const rowOf = (page: Page, parcel: Named) =>
  page
    .getByTestId('parcel-row')
    .filter({ has: page.getByText(titleOf(parcel), { exact: true }), visible: true });

/** Taps a listed parcel, and gives the sheet that opens. */
export async function openRow(page: Page, parcel: Named) {
  await rowOf(page, parcel).click();
  return sheetOf(page, parcel);
}

export const searchBox = (page: Page) =>
  page.getByRole('textbox', { name: 'Village, lot, grower, phone or code' });

/** The status whose colour is on the canvas at this spot of the page. */
export async function statusAt(page: Page, spot: { x: number; y: number }) {
  const pixel = await page
    .locator('.leaflet-overlay-pane canvas')
    .evaluate((canvas: HTMLCanvasElement, { x, y }) => {
      const box = canvas.getBoundingClientRect();
      const scale = canvas.width / box.width;
      return [...canvas.getContext('2d')!.getImageData((x - box.x) * scale, (y - box.y) * scale, 1, 1).data];
    }, spot);
  const isShown = (hex: string) =>
    [1, 3, 5].every((at, channel) => Math.abs(parseInt(hex.slice(at, at + 2), 16) - pixel[channel]!) < 6);
  return Object.entries(statusColors).find(([, hex]) => isShown(hex))?.[0];
}

export const expectColour = (page: Page, parcel: Named, status: Status) =>
  expect.poll(async () => statusAt(page, await spotIn(page, parcel))).toBe(status);

/** Opens a parcel's sheet through Work's search. */
export async function findOnMap(page: Page, parcel: Named) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await searchBox(page).fill(titleOf(parcel));
  await searchBox(page).press('Enter');
  return sheetOf(page, parcel);
}

/** From the first one's open sheet, in two taps each: Complete and Next. */
export async function completeInTurn(page: Page, parcels: readonly Named[]) {
  for (const parcel of parcels) {
    await sheetOf(page, parcel).getByRole('button', { name: 'Complete' }).tap();
    await expectColour(page, parcel, 'completed');
    await page.getByRole('button', { name: /^Next: [\d-]+ · \d+ m$/ }).tap();
  }
}

/** The latest first. */
export const statusChanges = async (owner: Person, job: Job) =>
  (await owner.api.listHistory({ projectId: job.id, query: { action: 'status_change' } })).entries;
