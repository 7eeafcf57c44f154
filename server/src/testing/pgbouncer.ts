import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';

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

  // It refuses to run as root, and Debian runs it as postgres.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) execFileSync('chown', ['-R', 'postgres', folder]);
  const child = spawn(pgBouncerProgram!, [...(isRoot ? ['-u', 'postgres'] : []), settings]);
  const ended = once(child, 'close').finally(() => rm(folder, { recursive: true }));
  await new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (text) => (output += text).includes('process up') && resolve(null));
    ended.then(() => reject(new Error(`PgBouncer ended:\n${output}`)), reject);
  });

  return {
    url: `postgres://${user}@localhost:6432/pooled?host=${folder}`,
    async stop() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}
