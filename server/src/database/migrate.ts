import { Migrator, sql } from 'kysely';
import { StartupError } from '../settings';
import type { Database } from './database';
import { migrationSteps } from './migrations';

const MIGRATION_LOCK = 7_301_001;

/** Brings the schema up to date in one transaction. */
export const migrate = (database: Database) =>
  database.write(async (tx) => {
    // Kysely takes its own lock only after creating its tables, which two starting servers would race for.
    if (tx.kind === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);

    const migrations = Object.fromEntries(
      Object.entries(migrationSteps).map(([name, step]) => [name, { up: () => step(tx) }]),
    );
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db: tx, provider, disableTransactions: true }).migrateToLatest();

    if (!(error instanceof Error)) return;
    if (/previously executed migration .* is missing/.test(error.message)) {
      throw new StartupError('This database was made by a newer version. Upgrade pestwork to open it.');
    }
    throw error;
  });
