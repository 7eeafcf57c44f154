import type { Point } from '@pestwork/core';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

export interface PhoneOptions extends BrowserContextOptions {
  /** Grants the location permission and puts the phone here. Left out, the permission is denied. */
  at?: Point;
}

/** A browser that shares nothing with any other. Crashes and calls to outside hosts are added to `faults`. */
export async function newPhone(browser: Browser, url: string, faults: string[], options: PhoneOptions = {}) {
  const { at, ...overrides } = options;
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    serviceWorkers: 'block',
    permissions: at ? ['geolocation'] : [],
    geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: 5 },
    ...overrides,
  });
  context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1')
      faults.push(`Outside call: ${request.url()}`);
  });
  return context.newPage();
}

/** Fills in the Sign-in screen, in either language, and waits until it is gone. */
export async function signIn(page: Page, { email, password }: Credentials) {
  const passwordField = page.locator('input[type=password]');
  await page.getByRole('textbox').first().fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: /^(Sign in|로그인)$/ }).click();
  await passwordField.waitFor({ state: 'detached' });
}

export const moveTo = (page: Page, { lat, lng }: Point) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

/** Waits until the service worker holds every file, and answers for this page. */
export const appIsKept = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
