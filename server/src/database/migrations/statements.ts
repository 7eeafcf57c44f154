import { sql } from 'kysely';
import type { Sql } from '../sql';

export async function runStatements(tx: Sql, statements: readonly string[]) {
  for (const statement of statements) await sql.raw(statement).execute(tx);
}
