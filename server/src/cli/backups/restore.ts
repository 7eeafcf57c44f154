import { existsSync } from 'node:fs';
import { chmod, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseSettings } from '../../database/open';
import { causeOf, type Database } from '../../database/database';
import { sqliteFile } from '../../database/sqlite';
import { finishDeletions } from '../../erasure/delete-account';
import { recordRestore } from '../../ledger/restores';
import { askPostgres, databaseExists, withDatabase } from '../existing-database';
import { backUp, snapshotSqlite } from './back-up';
import { carryOver, endAllAccess } from './carry-over';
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

const isDiskFull = (error: unknown) => causeOf(error).includes('disk is full');

/** Leaves a checked and migrated copy of a SQLite file in the folder, and gives its id. */
async function stageCopy(file: string, dataDir: string) {
  if (!existsSync(file)) throw new Error('there is no such file.');
  await mkdir(dataDir);
  try {
    snapshotSqlite(file, sqliteFile(dataDir));
    const copy = new Sqlite(sqliteFile(dataDir));
    try {
      const verdict = String(copy.pragma('integrity_check(1)', { simple: true }));
      if (verdict !== 'ok') throw new Error(verdict);
      copy.prepare('select "databaseId" from meta');
    } finally {
      copy.close();
    }
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw new Error(`it is damaged, or is not a pestwork backup (${causeOf(error)}).`);
  }
  return withDatabase({ dataDir }, (staged) => staged.check());
}

/** Gives whether the replaced database, staged in its own folder, could say what has changed since. */
async function bringUpToDate(backup: Database, replacedDir?: string) {
  const now = new Date().toISOString();
  const isCarriedOver = await backup.write(async (tx) => {
    await recordRestore(tx, now);
    if (replacedDir && (await withDatabase({ dataDir: replacedDir }, ({ read }) => carryOver(tx, read, now))))
      return true;
    await endAllAccess(tx);
    return false;
  });
  await finishDeletions(backup, now);
  return isCarriedOver;
}

/** Moves the file as it is, with its write-ahead log, because a damaged one could not be copied. */
async function moveSqlite(from: string, to: string) {
  for (const ending of ['', '-wal', '-shm']) {
    if (!existsSync(from + ending)) continue;
    await chmod(from + ending, 0o600);
    await rename(from + ending, to + ending);
  }
}

/** Changes nothing unless the backup is sound. `keptAt` is the replaced database, if there was one. */
export function restore(settings: DatabaseSettings, file: string) {
  const { dataDir, databaseUrl } = settings;
  return inStaging(dataDir, `Cannot restore ${file}`, async (folder) => {
    const [staged, replacedDir] = [{ dataDir: join(folder, 'backup') }, join(folder, 'replaced')];
    const backupId = await stageCopy(file, staged.dataDir);
    if (await isInUse(settings)) throw new Error('the database is in use. Stop every server first.');

    const keptAt = join(dataDir, `replaced-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`);
    const replaces = await databaseExists(settings);
    if (databaseUrl && replaces) await backUp(settings, keptAt);
    const replacedId = await stageCopy(
      databaseUrl && replaces ? keptAt : sqliteFile(dataDir),
      replacedDir,
    ).catch((error: unknown) => {
      if (isDiskFull(error)) throw error;
    });
    // A new PostgreSQL database replaces the SQLite one that the backup was taken from, and no older leftover.
    const isReadable = replaces ? replacedId !== undefined : replacedId === backupId;
    const isCarriedOver = await withDatabase(staged, (backup) =>
      bringUpToDate(backup, isReadable ? replacedDir : undefined),
    );

    if (databaseUrl) {
      await withDatabase(staged, (backup) => withDatabase(settings, (live) => copyRows(backup, live)));
    } else {
      await moveSqlite(sqliteFile(dataDir), keptAt);
      await moveSqlite(sqliteFile(staged.dataDir), sqliteFile(dataDir));
    }
    return { keptAt: replaces ? keptAt : null, isCarriedOver };
  });
}
