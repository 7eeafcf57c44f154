import type { Status } from '@pestwork/core';
import { expect, type Page } from '@playwright/test';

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

export const labelOf = (page: Page, code: string) => page.getByTestId('map-label').filter({ hasText: code });

/** A spot inside the paddy, just clear of its label, once the map has stopped moving. */
export async function spotIn(page: Page, code: string) {
  await labelOf(page, code).click({ trial: true });
  const box = (await labelOf(page, code).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height + 8 };
}

/** Taps the drawn outline itself, and gives the sheet that opens. */
export async function tapParcel(page: Page, code: string) {
  const { x, y } = await spotIn(page, code);
  await page.touchscreen.tap(x, y);
  const sheet = page.getByRole('dialog', { name: code });
  await sheet.waitFor();
  return sheet;
}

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

export const expectColour = (page: Page, code: string, status: Status) =>
  expect.poll(async () => statusAt(page, await spotIn(page, code))).toBe(status);
