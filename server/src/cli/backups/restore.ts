import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseSettings } from '../../database/open';
import { causeOf } from '../../database/database';
import { sqliteFile } from '../../database/sqlite';
import { askPostgres, databaseExists, withDatabase } from '../existing-database';
import { backUp, snapshotSqlite } from './back-up';
import { copyRows } from './copy-rows';
import { inStaging } from './staging';

const OTHER_CLIENTS = `exists (
  select from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
)`;

/** Every open connection holds a shared lock, even while idle. A damaged file counts as free. */
function isSqliteOpenElsewhere(file: string) {
  if (!existsSync(file)) return false;
  const handle = new Sqlite(file, { timeout: 0 });
  try {
    handle.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    return false;
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    handle.close();
  }
}

const isInUse = async ({ dataDir, databaseUrl }: DatabaseSettings) =>
  databaseUrl ? askPostgres(databaseUrl, OTHER_CLIENTS) : isSqliteOpenElsewhere(sqliteFile(dataDir));

/** Leaves a checked and migrated copy in the folder, under a new id that makes phones load it afresh. */
async function stageBackup(file: string, dataDir: string) {
  if (!existsSync(file)) throw new Error('there is no such file.');
  try {
    snapshotSqlite(file, sqliteFile(dataDir));
    const copy = new Sqlite(sqliteFile(dataDir));
    try {
      const verdict = String(copy.pragma('integrity_check(1)', { simple: true }));
      if (verdict !== 'ok') throw new Error(verdict);
      copy.prepare('update meta set "databaseId" = ?').run(randomUUID());
    } finally {
      copy.close();
    }
  } catch (error) {
    throw new Error(`it is damaged, or is not a pestwork backup (${causeOf(error)}).`);
  }
  await withDatabase({ dataDir }, (staged) => staged.check());
}

/** Moves the file as it is, with its write-ahead log, because a damaged one could not be copied. */
async function moveSqlite(from: string, to: string) {
  for (const ending of ['', '-wal', '-shm']) {
    if (existsSync(from + ending)) await rename(from + ending, to + ending);
  }
}

/** Changes nothing unless the backup is sound. `keptAt` is the replaced database, if there was one. */
export function restore(settings: DatabaseSettings, file: string) {
  const { dataDir, databaseUrl } = settings;
  return inStaging(dataDir, `Cannot restore ${file}`, async (folder) => {
    await stageBackup(file, folder);
    if (await isInUse(settings)) throw new Error('the database is in use. Stop every server first.');

    const keptAt = join(dataDir, `replaced-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`);
    const replaces = await databaseExists(settings);
    if (databaseUrl) {
      if (replaces) await backUp(settings, keptAt);
      await withDatabase({ dataDir: folder }, (staged) =>
        withDatabase(settings, (live) => copyRows(staged, live)),
      );
    } else {
      await moveSqlite(sqliteFile(dataDir), keptAt);
      await moveSqlite(sqliteFile(folder), sqliteFile(dataDir));
    }
    return { keptAt: replaces ? keptAt : null };
  });
}
