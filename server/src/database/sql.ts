import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { Tables } from './tables';

const dialects = {
  sqlite: { Adapter: SqliteAdapter, Compiler: SqliteQueryCompiler, Introspector: SqliteIntrospector },
  postgres: { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler, Introspector: PostgresIntrospector },
};

export type DatabaseKind = keyof typeof dialects;

type RunStatement = (
  sql: string,
  parameters: readonly unknown[],
) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

/** Connections and transactions belong to `Database`, so Kysely only hands its statements over. */
class StatementDriver extends DummyDriver {
  private readonly connection: DatabaseConnection;

  constructor(run: RunStatement) {
    super();
    this.connection = {
      executeQuery: async <Row>(query: { sql: string; parameters: readonly unknown[] }) =>
        (await run(query.sql, query.parameters)) as QueryResult<Row>,
      streamQuery: () => {
        throw new Error('Read long results in pages.');
      },
    };
  }

  override acquireConnection() {
    return Promise.resolve(this.connection);
  }

  override beginTransaction() {
    return Promise.reject(new Error('Open transactions with database.write.'));
  }
}

/** A Kysely handle that knows its database, and can run a compiled statement again with other values. */
export class Sql extends Kysely<Tables> {
  constructor(
    readonly kind: DatabaseKind,
    readonly run: RunStatement,
  ) {
    const { Adapter, Compiler, Introspector } = dialects[kind];
    super({
      dialect: {
        createAdapter: () => new Adapter(),
        createDriver: () => new StatementDriver(run),
        createIntrospector: (db) => new Introspector(db),
        createQueryCompiler: () => new Compiler(),
      },
    });
  }
}
