import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseSettings } from '../database/open';
import type { DatabaseKind } from '../database/sql';

const serverUrl = process.env.TEST_DATABASE_URL ?? '';

/** SQLite always, and PostgreSQL when TEST_DATABASE_URL names a server where databases may be created. */
export const databaseKinds: DatabaseKind[] = serverUrl ? ['sqlite', 'postgres'] : ['sqlite'];

export async function administerPostgres(statement: string, url = serverUrl) {
  if (!url) throw new Error('Set TEST_DATABASE_URL to test on PostgreSQL.');
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchStorage extends DatabaseSettings {
  remove(): Promise<void>;
}

/** Settings for a new, empty database. */
export async function scratchStorage(kind: DatabaseKind): Promise<ScratchStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'pestwork-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (kind === 'sqlite') return { dataDir, remove: removeFolder };

  const name = `pestwork_test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await administerPostgres(`drop database if exists ${name} with (force)`);
      await removeFolder();
    },
  };
}
