import type { Page } from '@playwright/test';

export const RURAL = { megabitsPerSecond: 1.6, roundTripMs: 150 };

/** Puts the page on a rural connection. Gives a function that reads how many bytes have reached it. */
export async function slowDown(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const bytesPerSecond = (RURAL.megabitsPerSecond * 1e6) / 8;
  let bytes = 0;
  devtools.on('Network.loadingFinished', ({ encodedDataLength }) => (bytes += encodedDataLength));
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: RURAL.roundTripMs,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: bytesPerSecond / 2,
  });
  return () => bytes;
}
