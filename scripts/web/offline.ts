import { SCREENS_PATH } from '@pestwork/core';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { inRoot } from '../run';

/** Writes the worker that keeps the site's files, as they are now, for use offline. */
export async function writeServiceWorker(site: string) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: site,
    globPatterns: ['index.html', 'manifest.json', '_expo/**/*.{js,css}', 'assets/**/*.woff2'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline:\n${warnings.join('\n')}`);
  await build({
    entryPoints: [inRoot('scripts', 'web', 'service-worker.js')],
    outdir: site,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries), SCREENS_PATH: JSON.stringify(SCREENS_PATH) },
  });
}
