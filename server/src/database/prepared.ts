import type { Compilable } from 'kysely';
import type { DatabaseKind, Sql, Statement } from './sql';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

let statementCount = 0;

/**
 * A query that is built and compiled once, for the paths where that would cost more than running it.
 * `build` gets placeholders in place of values: it may pass them to Kysely but not compute with them.
 */
export function prepared<Values extends object, Row>(build: (db: Sql, values: Values) => Compilable<Row>) {
  const name = `prepared_${++statementCount}`;
  const compiled: Partial<Record<DatabaseKind, Statement & { parameters: readonly unknown[] }>> = {};

  return async (db: Sql, values: Values): Promise<Row[]> => {
    const statement = (compiled[db.kind] ??= { ...build(db, placeholders as Values).compile(), name });
    const parameters = statement.parameters.map((parameter) =>
      parameter instanceof Placeholder ? (values[parameter.name as keyof Values] ?? null) : parameter,
    );
    return (await db.run(statement, parameters)).rows as Row[];
  };
}

/** The named fields of an object. Placeholders cannot be spread, so prepared queries list their columns. */
export function pick<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]) {
  const picked = {} as Pick<Source, Key>;
  for (const key of keys) picked[key] = source[key];
  return picked;
}
