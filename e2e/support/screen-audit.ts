import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { createInstance } from 'i18next';
import { require as requireSource } from 'tsx/cjs/api';
import { wordsIn } from './words';

// Playwright's own loader cannot read the app's modules.
const { sizes } = requireSource('../../mobile/theme/tokens.ts', import.meta.url);

const rawText = new RegExp(
  `\\b(${Object.keys(wordsIn('en')).join('|')})\\.[a-zA-Z]\\S*|{{\\w*|undefined|NaN`,
  'g',
);

export const translator = (lng: string) =>
  createInstance().init({
    lng,
    resources: { [lng]: { translation: wordsIn(lng) } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });

/** Runs in the page: what sticks out sideways, and which controls are too small for a glove. */
function layoutFaults(target: number) {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faults: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>(
    '#root :is([dir=auto], [role], input, select)',
  )) {
    if (element.closest('[aria-hidden=true], .leaflet-container') || !element.checkVisibility()) continue;
    const box = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.innerText.slice(0, 40);
    if ((box.left < -1 || box.right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`sticks out: ${name}`);
    const isControl = element.matches(
      'input, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    if (isControl && Math.min(box.width, box.height) < target - 0.5)
      faults.push(`${box.width}×${box.height} px: ${name}`);
  }
  return faults;
}

async function accessFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
}

/** Checks what the page shows now, and leaves a picture of it among the test's results. */
export async function auditScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  const faults = [
    ...(await accessFaults(page)),
    ...(await page.evaluate(layoutFaults, sizes.target)),
    ...((await page.locator('#root').ariaSnapshot()).match(rawText) ?? []),
  ];
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(faults, name).toEqual([]);
}
