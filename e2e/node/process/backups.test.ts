import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { connect } from '../../../scripts/samples/api';
import { loadParcels, mark } from '../../../scripts/samples/crew';
import { endlessChanges } from '../../../scripts/samples/endless-changes';
import { PLAIN } from '../../../scripts/samples/paddies';
import { withDatabase } from '../../../server/src/cli/existing-database';
import { tableNames } from '../../../server/src/database/tables';
import { databaseKinds } from '../../../server/src/testing/databases';
import { installation, wholeHistory, workingSite } from './pestwork';

const succeeds = (message) => ({ status: 0, output: expect.stringMatching(message) });
const fails = (message) => ({ status: 1, output: expect.stringMatching(message) });

const allRows = (storage) =>
  withDatabase(storage, async ({ read }) => {
    const rows = {};
    for (const table of tableNames.filter((name) => name !== 'meta')) {
      rows[table] = (await read.selectFrom(table).selectAll().execute())
        .map((row) => JSON.stringify(row))
        .sort();
    }
    return rows;
  });

describe.each(databaseKinds)('on %s', (kind) => {
  test('a restore goes back to the backup under a new id, and can itself be undone', async () => {
    const { run, start, server, owner, job, statuses, backup } = await workingSite(kind);
    expect(await run(['backup', backup])).toEqual(succeeds(/Backed up/));
    await mark(owner, job.parcels[1], { status: 'completed' });
    const { cursor, databaseId } = await owner.api.listParcels({ projectId: job.id });
    await server.stop('SIGKILL');

    const restored = await run(['restore', backup]);
    expect(restored).toEqual(succeeds(/Restored/));
    const second = await start();
    expect(await statuses()).toEqual(['completed', 'pending', 'pending']);
    const page = await owner.api.listParcels({ projectId: job.id, query: { cursor } });
    expect(page.reset).toBe(true);
    expect(page.databaseId).not.toBe(databaseId);
    await second.stop();

    expect(await run(['restore', /kept at (.*)/.exec(restored.output)[1]])).toEqual(succeeds(/Restored/));
    await start();
    expect(await statuses()).toEqual(['completed', 'completed', 'pending']);
  });

  test('a backup taken during writes is of one instant', async () => {
    const { run, start, server, owner, job, backup } = await workingSite(kind);
    const next = endlessChanges(job.parcels.slice(1));
    let result;
    void run(['backup', backup]).then((ended) => (result = ended));
    while (!result) await owner.api.sendChanges({ projectId: job.id, body: { changes: [next()] } });
    expect(result).toEqual(succeeds(/Backed up/));
    await server.stop();

    expect(await run(['restore', backup])).toEqual(succeeds(/Restored/));
    await start();
    const changes = (await loadParcels(owner, job.id)).parcels.reduce(
      (sum, { version }) => sum + version - 1,
      0,
    );
    expect(changes).toBeGreaterThan(1);
    expect((await wholeHistory(owner, job.id)).filter(({ toStatus }) => toStatus)).toHaveLength(changes);
  });

  test.each(databaseKinds)('a backup carries every row to a new %s database', async (otherKind) => {
    const { run, storage, owner, job, backup } = await workingSite(kind, 2100);
    const projectId = job.id;
    await owner.api.sendPosition({ projectId, body: { ...PLAIN, accuracyM: 4.5 } });
    await owner.api.invite({ projectId, body: {} });
    const header = { operatorRegNo: '1', aircraftId: 'A', pesticide: 'P', doseLPerHa: 0.1 };
    const body = { ...header, periodStart: job.startDate, periodEnd: job.endDate };
    await owner.api.createReport({ projectId, body });
    await run(['backup', backup]);

    const other = await installation(otherKind);
    expect(await other.run(['restore', backup])).toEqual(succeeds(/Restored/));
    const [copied, original] = [await allRows(other.storage), await allRows(storage)];
    expect(copied).toEqual({
      ...original,
      sessions: [],
      invitations: original.invitations.map((row) => row.replace('pending', 'revoked')),
      logEntries: [...original.logEntries, copied.logEntries.find((row) => row.includes('"restore"'))].sort(),
      restores: [expect.any(String)],
    });
  });

  test('a restore is refused while a server runs, and for a bad file, and changes nothing', async () => {
    const { run, file, storage, server, owner, job, backup } = await workingSite(kind);
    await run(['backup', backup]);
    await mark(owner, job.parcels[1], { status: 'completed' });
    const before = await allRows(storage);
    expect(await run(['restore', backup])).toEqual(fails(/in use\. Stop every server first/));
    await server.stop();

    const bytes = readFileSync(backup);
    writeFileSync(file('text'), 'code,address\n'.repeat(100));
    writeFileSync(file('empty'), '');
    writeFileSync(file('cut-short'), bytes.subarray(0, bytes.length / 2));
    new Sqlite(file('foreign')).exec('create table notes (text)').close();
    writeFileSync(file('newer'), bytes);
    new Sqlite(file('newer')).exec(`insert into kysely_migration values ('999-later', '2099-01-01')`).close();
    const files = readdirSync(storage.dataDir);

    for (const name of ['text', 'empty', 'cut-short', 'foreign']) {
      expect(await run(['restore', file(name)])).toEqual(fails(/damaged, or is not a pestwork backup/));
    }
    expect(await run(['restore', file('newer')])).toEqual(fails(/newer version/));
    expect(await run(['restore', file('missing')])).toEqual(fails(/no such file/));
    expect(readdirSync(storage.dataDir)).toEqual(files);
    expect(await allRows(storage)).toEqual(before);
  });

  test('a backup is private, overwrites nothing, and needs a database', async () => {
    const { run, backup } = await workingSite(kind);
    await run(['backup', backup]);
    if (process.platform !== 'win32') expect(statSync(backup).mode & 0o777).toBe(0o600);
    expect(await run(['backup', backup])).toEqual(fails(/already exists/));

    const empty = await installation(kind);
    expect(await empty.run(['backup', empty.file('copy')])).toEqual(fails(/no pestwork database/));
    expect(readdirSync(empty.storage.dataDir)).toEqual([]);
  });

  test('reset-password gives a new password and revokes the old one and every token', async () => {
    const { run, server, owner } = await workingSite(kind);
    expect(await run(['reset-password', 'nobody@example.com'])).toEqual(fails(/^No account has/));
    expect(await run(['reset-password', 'nobody'])).toEqual(fails(/^nobody is not an e-mail address/));

    const { output } = await run(['reset-password', owner.email.toUpperCase()]);
    const signIn = (password) => connect(server.url).signIn({ body: { email: owner.email, password } });
    await expect(owner.api.readProfile()).rejects.toMatchObject({ code: 'not_signed_in' });
    await expect(signIn(owner.password)).rejects.toMatchObject({ code: 'wrong_password' });
    expect((await signIn(/New password: (\S+)/.exec(output)[1])).user.id).toBe(owner.id);
  });
});
