import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { causeOf, type Database } from '../database/database';
import { openDatabase, type DatabaseSettings } from '../database/open';
import { openPostgres } from '../database/postgres';
import { sqliteFile } from '../database/sqlite';
import { StartupError } from '../settings';

/** Opens the database, migrating it if need be, for the length of `work`. */
export async function withDatabase<Result>(
  settings: DatabaseSettings,
  work: (database: Database) => Promise<Result>,
) {
  const database = await openDatabase(settings);
  return work(database).finally(() => database.close());
}

/** Looks at PostgreSQL through one connection, without creating or migrating any table. */
export async function askPostgres(databaseUrl: string, question: string) {
  const database = openPostgres(databaseUrl);
  try {
    const { rows } = await sql
      .raw<{ answer: boolean }>(`select ${question} as answer`)
      .execute(database.read);
    return rows[0]?.answer === true;
  } catch (error) {
    throw new StartupError(`Cannot open the database at DATABASE_URL: ${causeOf(error)}`);
  } finally {
    await database.close();
  }
}

export const databaseExists = async ({ dataDir, databaseUrl }: DatabaseSettings) =>
  databaseUrl ? askPostgres(databaseUrl, `to_regclass('meta') is not null`) : existsSync(sqliteFile(dataDir));

/** A mistyped setting must not be answered with a new, empty database. */
export async function requireDatabase(settings: DatabaseSettings) {
  if (await databaseExists(settings)) return;
  const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
  throw new StartupError(
    `There is no pestwork database ${place}. Use the server's DATA_DIR or DATABASE_URL.`,
  );
}
