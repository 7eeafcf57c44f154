import { rmSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { refusalOf, setUpCrew } from '../testing/crew';
import { administerPostgres, databaseKinds } from '../testing/databases';
import { openTestServer } from '../testing/test-server';
import { sqliteFile } from './sqlite';

const disks = {
  sqlite: {
    fill: 'pragma max_page_count = 1',
    free: 'pragma max_page_count = 1000000',
    lock: 'pragma query_only = on',
  },
  postgres: {
    fill: `create function refuse() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger disk_full before insert on outcomes for each row execute function refuse();
      create trigger disk_full before insert on "healthProbes" for each row
        when (length(new.filler) > 1000) execute function refuse()`,
    free: 'drop function refuse cascade',
    lock: `create function refuse() returns trigger language plpgsql as $$ begin raise read_only_sql_transaction; end $$;
      create trigger read_only before insert on "healthProbes" execute function refuse()`,
  },
};

describe.each(databaseKinds)('storage faults on %s', (kind) => {
  async function openLoggedServer() {
    const lines = [];
    const server = await openTestServer(kind, { log: { write: (line) => lines.push(line) } });
    onTestFinished(server.close);
    const run = (statement) => server.database.write((tx) => sql.raw(statement).execute(tx));
    return { server, lines, run, ...(await setUpCrew(server, 20)) };
  }

  it('refuses writes on a full disk, goes on reading, and takes them once there is room', async () => {
    const { server, lines, run, pilot, parcels, change, patch, log, figures } = await openLoggedServer();
    const changes = parcels.map((parcel) =>
      change(parcel, 'completed', { note: '밭'.repeat(1000), lat: 35.4242, lng: 127 }),
    );
    const sendAll = () => Promise.all(changes.map((each) => refusalOf(patch(pilot, each))));

    await run(disks[kind].fill);
    expect(new Set(await sendAll())).toEqual(new Set(['storage_unavailable']));
    server.clock.advance(7_200_000);
    expect((await figures()).percentCompleted).toBe(0);
    expect(lines.join()).toMatch(/full/);
    expect(lines.join()).not.toMatch(new RegExp(`${pilot.token}|35\\.4242`));

    await run(disks[kind].free);
    expect(new Set(await sendAll())).toEqual(new Set([null]));
    expect(await log({ action: 'status_change' })).toHaveLength(20);
  });

  it('fails its health check while a nearly full disk refuses changes, and recovers by itself', async () => {
    const { server, run, pilot, parcels, change, batch } = await openLoggedServer();
    const health = () => refusalOf(server.anonymous.call('checkHealth'));
    const changes = parcels.map((parcel) => change(parcel, 'completed', { note: '밭'.repeat(1000) }));
    expect(await health()).toBeNull();

    await run(disks[kind].fill);
    expect(await refusalOf(batch(pilot, changes))).toBe('storage_unavailable');
    expect([await health(), await health()]).toEqual(['storage_unavailable', 'storage_unavailable']);

    await run(disks[kind].free);
    expect(await health()).toBeNull();
  });

  it('fails its health check on a read-only database before anyone has tried to write', async () => {
    const { server, run } = await openLoggedServer();
    await run(disks[kind].lock);
    expect((await server.app.inject('/health')).statusCode).toBe(503);
  });

  it('logs an unexpected failure without what the request held, and nothing otherwise', async () => {
    const { lines, run, pilot, parcel, move } = await openLoggedServer();
    expect(lines).toEqual([]);
    await run('drop table "logEntries"');

    expect(await refusalOf(move(pilot, parcel, 'completed', { lat: 35.4242, lng: 127 }))).toBe(
      'server_fault',
    );
    expect(lines).toEqual([expect.stringContaining('PATCH /parcels/:parcelId')]);
    expect(lines[0]).not.toMatch(new RegExp(`${pilot.token}|35\\.4242`));
  });

  it('fails its health check and refuses writes while the database is lost', async () => {
    const { server, pilot, parcel, move } = await openLoggedServer();
    const { databaseUrl } = server.storage;
    const name = databaseUrl && new URL(databaseUrl).pathname.slice(1);
    if (name) {
      await administerPostgres(`alter database ${name} allow_connections false`);
      await administerPostgres(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
    } else rmSync(sqliteFile(server.storage.dataDir));

    expect((await server.app.inject('/health')).statusCode).toBe(503);
    expect(await refusalOf(move(pilot, parcel, 'completed'))).toBe('storage_unavailable');
    if (!name) return;

    await administerPostgres(`alter database ${name} allow_connections true`);
    expect((await move(pilot, parcel, 'completed')).version).toBe(2);
  });
});
