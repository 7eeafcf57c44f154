import type { Deferred } from './prepared';
import type { Sql, Statement } from './sql';

type Part = ReturnType<Deferred>;

const joinedByName = new Map<string, Statement>();

/** PostgreSQL runs the writes of a WITH clause along with the statement that follows it. */
function joinStatements(parts: Part[]) {
  let offset = 0;
  const texts = parts.map(({ statement, parameters }) => {
    const text = statement.sql.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + offset}`);
    offset += parameters.length;
    return text;
  });
  const clauses = texts.slice(0, -1).map((text, index) => `write_${index} as (${text})`);
  return `with ${clauses.join(', ')} ${texts.at(-1)}`;
}

/** Takes one round trip on PostgreSQL. There the writes cannot see each other, so each needs its own table. */
export async function writeTogether(tx: Sql, ...writes: Deferred[]) {
  const parts = writes.map((write) => write(tx));
  if (tx.kind === 'sqlite' || parts.length < 2) {
    for (const { statement, parameters } of parts) await tx.run(statement, parameters);
    return;
  }
  const name = parts.map(({ statement }) => statement.name).join('+');
  const joined = joinedByName.get(name) ?? { name, sql: joinStatements(parts) };
  joinedByName.set(name, joined);
  await tx.run(joined, ([] as unknown[]).concat(...parts.map(({ parameters }) => parameters)));
}
