import { test as base, expect, type Page } from '@playwright/test';
import { signUp, type Person } from '../../scripts/samples/crew';
import { newPhone, signIn, type Credentials, type PhoneOptions } from './phone';
import { openLiveServer, type LiveServer } from './server';

export * from '../../scripts/samples/crew';
export * from '../../scripts/samples/paddies';
export * from '../../scripts/samples/parcel-workbook';
export * from './phone';
export { expect };

interface Fixtures {
  /** This test's own server, empty at the start. */
  server: LiveServer;
  /** Makes an account with its profile set up. */
  signUp: (name: string, profile?: Parameters<typeof signUp>[2]) => Promise<Person>;
  /** Opens the app on a new phone, signed in as a person or as nobody, at Projects or another address. */
  openPhone: (person?: Credentials, options?: PhoneOptions & { address?: string }) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await openLiveServer();
    await use(server);
    await server.close();
  },

  signUp: ({ server }, use) => use((name, profile) => signUp(server.url, name, profile)),

  openPhone: async ({ browser, server }, use) => {
    const faults: string[] = [];
    const pages: Page[] = [];
    await use(async (person, { address = '/', ...options } = {}) => {
      const page = await newPhone(browser, server.url, faults, options);
      pages.push(page);
      await page.goto(address);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults, 'page errors and calls to outside hosts').toEqual([]);
  },
});
