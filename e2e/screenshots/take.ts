import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium, type Browser } from '@playwright/test';
import { colors } from '../../mobile/theme/tokens';
import { buildWeb } from '../../scripts/builds';
import { chromiumLaunchOptions } from '../../scripts/chromium';
import { seedDemo } from '../../scripts/demo/seed';
import { inRoot } from '../../scripts/run';
import { openLiveServer } from '../support/server';
import { PHONE, tourAsLead, tourAsPilot } from './tours';

const GAP = 16;

async function saveSideBySide(browser: Browser, name: string, screens: Buffer[]) {
  const width = screens.length * (PHONE.width + GAP) + GAP;
  const page = await browser.newPage({ viewport: { width, height: PHONE.height + 2 * GAP } });
  const images = screens.map(
    (screen) => `<img style="border-radius:20px" src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="margin:${GAP}px;display:flex;gap:${GAP}px;background:${colors.track}">${images.join('')}`,
  );
  const file = inRoot('docs', 'images', `${name}.png`);
  writeFileSync(file, await page.screenshot());
  await page.close();
  console.log(file);
}

process.env.WEB_DIR = await buildWeb();
mkdirSync(inRoot('docs', 'images'), { recursive: true });
const server = await openLiveServer();
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  await seedDemo(server.url);
  for (const language of ['en', 'ko'] as const) {
    const lead = await tourAsLead(browser, server.url, language);
    const pilot = await tourAsPilot(browser, server.url, language);
    await saveSideBySide(browser, `lead-${language}`, [lead.home, lead.villages, lead.job, lead.split]);
    await saveSideBySide(browser, `pilot-${language}`, [pilot.map, pilot.sheet, pilot.next, pilot.waiting]);
    if (language === 'en')
      await saveSideBySide(browser, 'overview', [lead.home, lead.job, pilot.sheet, pilot.next]);
  }
} finally {
  await browser.close();
  await server.close();
}
