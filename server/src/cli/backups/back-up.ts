import { existsSync } from 'node:fs';
import { chmod, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseSettings } from '../../database/open';
import { sqliteFile } from '../../database/sqlite';
import { StartupError } from '../../settings';
import { requireDatabase, withDatabase } from '../existing-database';
import { copyRows } from './copy-rows';
import { inStaging } from './staging';

/** Writes one consistent, compact file, whatever is being written to `source` meanwhile. */
export function snapshotSqlite(source: string, target: string) {
  const handle = new Sqlite(source, { fileMustExist: true });
  try {
    handle.prepare('vacuum into ?').run(target);
  } finally {
    handle.close();
  }
}

/** A backup is one SQLite file, whichever kind of database it is from. */
export async function backUp(settings: DatabaseSettings, file: string) {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose a new name.`);
  await requireDatabase(settings);

  await inStaging(dirname(file), `Cannot back up to ${file}`, async (folder) => {
    if (settings.databaseUrl) {
      await withDatabase(settings, (live) =>
        withDatabase({ dataDir: folder }, (copy) => copyRows(live, copy)),
      );
    }
    const snapshot = join(folder, 'snapshot');
    snapshotSqlite(sqliteFile(settings.databaseUrl ? folder : settings.dataDir), snapshot);
    await chmod(snapshot, 0o600);
    await rename(snapshot, file);
  });
}
