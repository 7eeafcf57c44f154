import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../server';
import { StartupError, type Settings } from '../settings';

/** Resolves once the server is listening. It then runs until it is interrupted or terminated. */
export async function serve(settings: Settings & { webDir: string }) {
  if (!existsSync(join(settings.webDir, 'index.html'))) {
    throw new StartupError(`There is no browser app in ${settings.webDir}. Check WEB_DIR.`);
  }
  const server = await startServer(settings);

  // Under npm, Ctrl+C arrives twice, and the second must not cut the first short.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.close().then(() => console.log('Stopped.'));
    });
  }

  console.log(`Pest Control Work Manager is running at ${server.url}`);
  console.log(`Data: ${settings.databaseUrl ? 'PostgreSQL, at DATABASE_URL' : settings.dataDir}`);
}
