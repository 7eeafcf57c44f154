import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from './database/open';
import { sqliteFile } from './database/sqlite';
import { startServer } from './server';
import { readSettings, StartupError } from './settings';
import { databaseKinds, scratchStorage } from './testing/databases';

async function scratchSettings(kind) {
  const storage = await scratchStorage(kind);
  onTestFinished(storage.remove);
  return { ...storage, host: '127.0.0.1', port: 0 };
}

const startupError = (message) => (error) => error instanceof StartupError && message.test(error.message);

describe('settings', () => {
  it('default to a private server with a data folder', () => {
    expect(readSettings({ DATABASE_URL: ' ' })).toEqual({
      port: 4000,
      host: '127.0.0.1',
      dataDir: resolve('data'),
    });
  });

  it.each([
    ['true', 1],
    ['2', 2],
    ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ])('read TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(readSettings({ TRUST_PROXY }).trustProxy).toEqual(expected);
  });

  it.each([
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://kim:secret@db/fields'],
    ['TRUST_PROXY', 'nginx'],
    ['MAP_TILE_URL', 'https://tiles.example.com/map.png'],
  ])('name %s when it is %s, without repeating it', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*${value})`));
  });
});

describe.each(databaseKinds)('starting on %s', (kind) => {
  it('migrates once when two servers start together', async () => {
    const settings = await scratchSettings(kind);
    const open = () => startServer(settings);
    // SQLite serves one process, so there the second start only follows the first.
    const servers = kind === 'postgres' ? await Promise.all([open(), open()]) : [await open(), await open()];
    const stamps = await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).json()));
    await Promise.all(servers.map((server) => server.close()));

    expect(stamps[0].databaseId).toMatch(/^[\w-]{36}$/);
    expect(stamps[1].databaseId).toBe(stamps[0].databaseId);
  });

  it('says that a database is from a newer version', async () => {
    const settings = await scratchSettings(kind);
    const database = await openDatabase(settings);
    await database.write((tx) =>
      sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(tx),
    );
    await database.close();

    await expect(startServer(settings)).rejects.toSatisfy(startupError(/newer version/));
  });
});

describe('a failed start', () => {
  it('names a busy port', async () => {
    const running = await startServer(await scratchSettings('sqlite'));
    const port = Number(new URL(running.url).port);
    const second = startServer({ ...(await scratchSettings('sqlite')), port }).finally(() => running.close());
    await expect(second).rejects.toSatisfy(startupError(new RegExp(`Port ${port} is already in use`)));
  });

  it('names a file that is not a database', async () => {
    const settings = await scratchSettings('sqlite');
    writeFileSync(sqliteFile(settings.dataDir), 'not a database, and longer than its header'.repeat(10));
    await expect(startServer(settings)).rejects.toSatisfy(
      startupError(/Cannot open the database in .*not a database/),
    );
  });
});
