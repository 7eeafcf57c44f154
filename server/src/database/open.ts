import { StartupError, type Settings } from '../settings';
import { causeOf, type Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type DatabaseSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** PostgreSQL when there is a URL, else SQLite in the data folder; migrated either way. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  let database: Database | undefined;
  try {
    database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `Cannot open the database ${databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`}: ${causeOf(error)}`,
    );
  }
}
