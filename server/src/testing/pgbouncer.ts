import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { vi } from 'vitest';
import { administerPostgres } from './databases';

export const pgBouncerProgram = [...(process.env.PATH?.split(delimiter) ?? []), '/usr/sbin']
  .map((folder) => join(folder, 'pgbouncer'))
  .find(existsSync);

/** PgBouncer in transaction mode on a socket of its own, with so few connections that clients must share. */
export async function startPgBouncer(databaseUrl: string) {
  const { host, port, database, user, password } = new pg.Client(databaseUrl);
  const folder = await mkdtemp(join(tmpdir(), 'pestwork-pooler-'));
  const settings = join(folder, 'pgbouncer.ini');
  await writeFile(
    settings,
    `[databases]
pooled = host=${host} port=${port} dbname=${database} user=${user} ${password ? `password='${password}'` : ''}
[pgbouncer]
unix_socket_dir = ${folder}
listen_port = 6432
auth_type = any
pool_mode = transaction
default_pool_size = 3
server_round_robin = 1
`,
  );

  // It refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await chmod(folder, 0o1777);
  const child = spawn(pgBouncerProgram!, [...(isRoot ? ['-u', 'nobody'] : []), settings], {
    stdio: 'ignore',
  });
  const ended = once(child, 'close');
  async function stop() {
    child.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true });
  }

  const url = `postgres://${user}@localhost:6432/pooled?host=${folder}`;
  return { url, stop, ready: () => vi.waitFor(() => administerPostgres('select 1', url), 20_000) };
}
