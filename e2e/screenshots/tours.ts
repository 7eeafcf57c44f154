import type { Browser, Page } from '@playwright/test';
import { demoLead, demoPilots } from '../../scripts/demo/seed';
import { connect } from '../../scripts/samples/api';
import { loadParcels, SAMPLE_PASSWORD } from '../../scripts/samples/crew';
import { inTurn } from '../../scripts/samples/random';
import { newPhone, signIn, type PhoneOptions } from '../support/phone';
import { press } from '../support/project-home';
import { wordsIn } from '../support/words';
import { tapParcel } from '../support/work-mode';

export const PHONE = { width: 375, height: 760 };
const locales = { en: 'en-GB', ko: 'ko-KR' };
type Language = keyof typeof locales;

const ANIMATIONS_MS = 1500;

async function picture(page: Page) {
  await page.waitForTimeout(ANIMATIONS_MS);
  return page.screenshot();
}

async function zoomTwice(page: Page, button: string) {
  for (let step = 0; step < 2; step += 1) {
    await page.waitForTimeout(ANIMATIONS_MS);
    await press(page, button);
  }
}

async function demoUser(url: string, email: string) {
  const credentials = { email, password: SAMPLE_PASSWORD };
  const { token, user } = await connect(url).signIn({ body: credentials });
  const api = connect(url, token);
  const job = inTurn(
    (await api.listProjects()).projects.filter(({ type }) => type === 'joint'),
    0,
  );
  const jobCard = new RegExp(job.name);

  async function openPhone(browser: Browser, options: PhoneOptions) {
    const page = await newPhone(browser, url, [], { viewport: PHONE, ...options });
    await page.goto('/');
    await signIn(page, credentials);
    await page.getByRole('button', { name: jobCard }).waitFor();
    return page;
  }
  return { id: user.id, api, job, jobCard, openPhone };
}

export async function tourAsLead(browser: Browser, url: string, language: Language) {
  const words = wordsIn(language);
  const lead = await demoUser(url, demoLead.email);
  const page = await lead.openPhone(browser, { locale: locales[language] });
  await press(page, lead.jobCard);
  await page.getByTestId('project-summary').waitFor();
  const home = await picture(page);
  const byVillage = page.getByRole('radio', { name: words.breakdown.by.village });
  await byVillage.click();
  await byVillage.evaluate((pill) => pill.scrollIntoView());
  const villages = await picture(page);

  await press(page, words.projectHome.menu);
  await press(page, words.split.title);
  await page.getByRole('radio', { name: words.split.all }).click();
  await page.getByRole('checkbox', { name: demoLead.name }).click();
  await press(page, words.split.preview);
  await page.getByTestId('parcel-map').waitFor();
  const split = await picture(page);

  await page.goto(`/app/projects/${lead.job.id}/work`);
  await press(page, words.location.notNow);
  await press(page, words.workMode.fit);
  const job = await picture(page);
  await page.context().close();
  return { home, villages, split, job };
}

/** Its changes are made offline and never sent, so that each language shows the same data. */
export async function tourAsPilot(browser: Browser, url: string, language: Language) {
  const words = wordsIn(language);
  const pilot = await demoUser(url, inTurn(demoPilots, 0).email);
  const { parcels } = await loadParcels(pilot, pilot.job.id);
  const started = inTurn(
    parcels.filter(({ assigneeId, status }) => assigneeId === pilot.id && status === 'in_progress'),
    0,
  );
  const at = { lat: started.lat + 0.0002, lng: started.lng };
  const page = await pilot.openPhone(browser, { locale: locales[language], at });

  await press(page, pilot.jobCard);
  await press(page, words.projectHome.workMode);
  await press(page, words.location.understood);
  await press(page, words.workMode.locate);
  await page.getByRole('radio', { name: words.common.all }).click();
  await zoomTwice(page, words.workMode.zoomOut);
  const map = await picture(page);
  await zoomTwice(page, words.workMode.zoomIn);

  await page.waitForTimeout(ANIMATIONS_MS);
  const dialog = await tapParcel(page, started);
  const sheet = await picture(page);

  await page.context().setOffline(true);
  await dialog.getByRole('button', { name: words.parcelSheet.action.completed, exact: true }).click();
  const next = await picture(page);
  await page.getByRole('button', { name: words.syncStatus.offline_one.replace(/{{.*}}/, '1') }).click();
  const waiting = await picture(page);
  await page.context().close();
  return { map, sheet, next, waiting };
}
