import { sumAreaM2, type Parcel } from '@pestwork/core';
import { expect, type Page } from '@playwright/test';
import { downloadWorkbook } from './files';
import { press, shareOf, statusTableOf } from './project-home';

/** The result list's parcels from Home, each under the English halves of its headings. */
export async function downloadResults(home: Page) {
  const { rows } = await downloadWorkbook(home.getByRole('button', { name: 'Download the result list' }));
  const [headings, ...lines] = rows;
  const names = headings.map((heading) => /[A-Z].*/s.exec(String(heading))?.[0]);
  return lines.map((line) => Object.fromEntries(names.map((name, at) => [name, line[at]])));
}

/** From the owner's Home: it, the result list and the report all credit these parcels to these pilots, and no more. */
export async function expectRecordsToAgree(home: Page, sprayedBy: Record<string, Parcel[]>) {
  const sprayed = Object.values(sprayedBy).flat();
  await expect(statusTableOf(home)).toHaveAccessibleName(new RegExp(`^Completed ${sprayed.length} `));
  await home.getByRole('radio', { name: 'Team' }).click();
  const results = await downloadResults(home);
  expect(results.filter((row) => row['Sprayed by'])).toHaveLength(sprayed.length);

  for (const [pilot, parcels] of Object.entries(sprayedBy)) {
    const listed = results.filter((row) => row['Sprayed by'] === pilot).map((row) => row.Address);
    expect(listed.sort()).toEqual(parcels.map(({ address }) => address).sort());
    const [, done = '0', unit] =
      /([\d,.]+) of [\d,.]+ (ha|m²)/.exec(await shareOf(home, pilot).innerText()) ?? [];
    expect(Number(done.replace(/,/g, ''))).toBeCloseTo(sumAreaM2(parcels) / (unit === 'ha' ? 10_000 : 1), 1);
  }

  await press(home, 'Report');
  await expect(home.getByTestId('report-total')).toHaveText(`${sumAreaM2(sprayed).toLocaleString('en')} m²`);
  await press(home, 'Back');
  return results;
}
