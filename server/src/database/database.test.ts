import { chmodSync, readFileSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { serverForSuite } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { among, together } from './bulk';
import { lookUp } from './look-up';
import { openSqlite, sqliteFile } from './sqlite';
import { tableNames } from './tables';

describe.each(databaseKinds)('transactions on %s', (kind) => {
  const server = serverForSuite(kind);
  const insert = (tx, id) =>
    tx.insertInto('goneParcels').values({ id, projectId: 'p', changeNumber: 1 }).execute();
  const stored = async (prefix) =>
    (
      await server.database.read
        .selectFrom('goneParcels')
        .select('id')
        .where('id', 'like', `${prefix}%`)
        .orderBy('id')
        .execute()
    ).map(({ id }) => id);

  it('undoes a failed write and keeps those beside it', async () => {
    const writes = ['a1', 'a2', 'a3'].map((id) =>
      server.database.write(async (tx) => {
        await insert(tx, id);
        if (id === 'a2') throw new Error('changed my mind');
      }),
    );
    const results = await Promise.allSettled(writes);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await stored('a')).toEqual(['a1', 'a3']);
  });

  it('shows a write only once it is committed, and answers it no sooner', async () => {
    const quick = server.database.write((tx) => insert(tx, 'b1')).then(() => stored('b1'));
    const slow = server.database.write(async (tx) => {
      await insert(tx, 'b2');
      await sleep(30);
      return stored('b2');
    });
    const later = server.database.write((tx) => insert(tx, 'b3'));

    expect(await quick).toEqual(['b1']);
    expect(await slow).toEqual([]);
    await later;
    expect(await stored('b')).toEqual(['b1', 'b2', 'b3']);
  });

  it('saves writes that go together with their own values, or none of them', async () => {
    const tried = (tx, keyHash, count) =>
      tx.insertInto('failedTries').values({ keyHash, count, expiresAt: '2099-01-01' }).execute();
    const save = (id, keyHash, count) =>
      server.database.write((tx) => together(tx, [() => tried(tx, keyHash, count), () => insert(tx, id)]));

    await save('d1', 'costs $1', 7);
    await expect(save('d2', 'no count', null)).rejects.toThrow(/null/i);

    expect(await stored('d')).toEqual(['d1']);
    expect(
      await server.database.read.selectFrom('failedTries').select(['keyHash', 'count']).execute(),
    ).toEqual([{ keyHash: 'costs $1', count: 7 }]);
  });

  it('passes any texts, and any number of them, as one parameter', async () => {
    const { read, write } = server.database;
    const odd = ['e"1', 'e\\2', 'e,{3}', "e'4", '12', 'NULL', '들녘리 5'];
    for (const id of odd) await write((tx) => insert(tx, id));
    const ids = [...odd, ...Array.from({ length: 70_000 }, (_, at) => `none-${at}`)];

    const found = await read
      .selectFrom('goneParcels')
      .select('id')
      .where(among(read, 'id', ids))
      .execute();
    expect(found.map(({ id }) => id).sort()).toEqual(odd.toSorted());
    const echo = lookUp(['id'], (db, given) => db.selectFrom(given).selectAll());
    expect(await echo(read, found)).toEqual(found.map(({ id }, at) => ({ id, at })));
    expect(await echo(read, [])).toEqual([]);
  });

  it.runIf(kind === 'sqlite')('empties the log after an erasure, as soon as no backup reads it', async () => {
    const file = sqliteFile(server.storage.dataDir);
    await server.database.write((tx) => insert(tx, 'to-be-erased'));
    const backup = new Sqlite(file).exec('begin; select * from meta');
    const erase = (tx) => tx.deleteFrom('goneParcels').where('id', '=', 'to-be-erased').execute();
    await server.database.write(erase, { erases: true });
    expect(statSync(`${file}-wal`).size).toBeGreaterThan(0);

    backup.close();
    await vi.waitFor(() => expect(statSync(`${file}-wal`).size).toBe(0), 20_000);
    expect(readFileSync(file).includes('to-be-erased')).toBe(false);
  });

  it('flushes every write to disk but those that ask otherwise', async () => {
    const setting = kind === 'sqlite' ? sql`pragma synchronous` : sql`show synchronous_commit`;
    async function flushes(tx) {
      const [value] = Object.values((await setting.execute(tx)).rows[0]);
      return value === 2 || value === 'on';
    }
    const { write } = server.database;

    expect(await write(flushes, { durable: false })).toBe(false);
    expect((await Promise.all([write(flushes, { durable: false }), write(flushes)]))[1]).toBe(true);
  });

  it.runIf(kind === 'sqlite')('answers the writes that wait beside a long one before it starts', async () => {
    const events = [];
    const long = server.database.write(async () => events.push('long started'), { long: true });
    const short = server.database.write((tx) => insert(tx, 'c1')).then(() => events.push('short answered'));
    await Promise.all([long, short]);
    expect(events).toEqual(['short answered', 'long started']);
  });

  it.runIf(kind === 'sqlite')('copies the write-ahead log into the database as writes go on', async () => {
    let count = 0;
    await vi.waitFor(async () => {
      await server.database.write((tx) => insert(tx, `checkpointed-${count++}`));
      expect(readFileSync(sqliteFile(server.storage.dataDir)).includes('checkpointed-0')).toBe(true);
    }, 20_000);
  });

  it.runIf(kind === 'sqlite' && process.platform !== 'win32')(
    'takes its files from everyone else on opening',
    async () => {
      const files = ['', '-wal', '-shm'].map((ending) => sqliteFile(server.storage.dataDir) + ending);
      const modes = () => files.map((file) => statSync(file).mode & 0o777);
      expect(modes()).toEqual([0o600, 0o600, 0o600]);

      for (const file of files) chmodSync(file, 0o644);
      await openSqlite(server.storage.dataDir).close();
      expect(modes()).toEqual([0o600, 0o600, 0o600]);
    },
  );

  it('lists every table in tableNames, which backups and the deletion scan go by', async () => {
    const tables = await server.database.read.introspection.getTables();
    expect(new Set(tables.map(({ name }) => name))).toEqual(new Set(tableNames));
  });
});
