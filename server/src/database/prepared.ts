import type { Compilable } from 'kysely';
import type { DatabaseKind, Sql, Statement } from './sql';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

let statementCount = 0;

/** A prepared query with its values, not yet run. */
export type Deferred = (db: Sql) => { statement: Statement; parameters: unknown[] };

type Build<Values, Row> = (db: Sql, values: Values) => Compilable<Row>;

/** Like `prepared`, but the query is run later, by `writeTogether`. */
export function deferred<Values extends object>(build: Build<Values, unknown>) {
  const name = `prepared_${++statementCount}`;
  const compiled: Partial<Record<DatabaseKind, Statement & { parameters: readonly unknown[] }>> = {};

  return (values: Values): Deferred =>
    (db) => {
      const statement = (compiled[db.kind] ??= { ...build(db, placeholders as Values).compile(), name });
      const parameters = statement.parameters.map((parameter) =>
        parameter instanceof Placeholder ? (values[parameter.name as keyof Values] ?? null) : parameter,
      );
      return { statement, parameters };
    };
}

/**
 * A query that is built and compiled once, for the paths where that would cost more than running it.
 * `build` gets placeholders in place of values: it may pass them to Kysely but not compute with them.
 */
export function prepared<Values extends object, Row>(build: Build<Values, Row>) {
  const withValues = deferred(build);
  return async (db: Sql, values: Values): Promise<Row[]> => {
    const { statement, parameters } = withValues(values)(db);
    return (await db.run(statement, parameters)).rows as Row[];
  };
}

/** The named fields of an object. Placeholders cannot be spread, so prepared queries list their columns. */
export function pick<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]) {
  const picked = {} as Pick<Source, Key>;
  for (const key of keys) picked[key] = source[key];
  return picked;
}
