import { copyFileSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { connect } from '../../../scripts/samples/api';
import { addMembers, createJob, signUp } from '../../../scripts/samples/crew';
import { withDatabase } from '../../../server/src/cli/existing-database';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { dumpTables, refusalOf } from '../../../server/src/testing/crew';
import { databaseKinds } from '../../../server/src/testing/databases';
import { installation, wholeHistory, workingSite } from './pestwork';

const signIn = ({ url }, { email, password }) => connect(url).signIn({ body: { email, password } });
const projectNames = async ({ api }) => (await api.listProjects()).projects.map(({ name }) => name).sort();

describe.each(databaseKinds)('on %s', (kind) => {
  test('a restore carries over deletions, removals, password changes, sign-outs and revoked codes', async () => {
    const { run, start, storage, server, owner, job, backup } = await workingSite(kind);
    const projectId = job.id;
    const person = (name) => signUp(server.url, name);
    const [removed, deleted, changed, signedOut] = await Promise.all(
      ['Removed', 'Deleted Yoon', 'Changed', 'Out'].map(person),
    );
    await addMembers(owner, projectId, [removed, deleted, changed, signedOut]);
    await createJob(deleted, { name: 'Orchard', parcels: 1, members: [owner] });
    const dropped = await createJob(owner, { name: 'Dropped', parcels: 1 });
    const other = await createJob(owner, { name: 'Other' });
    const invite = async (email) =>
      (await owner.api.invite({ projectId: other.id, body: { email } })).invitation;
    const [revoked, working] = [await invite(), await invite(changed.email)];
    await run(['backup', backup]);
    const backedUpAt = new Date().toISOString();

    await owner.api.removeMember({ projectId, userId: removed.id });
    await deleted.api.deleteAccount();
    await changed.api.changePassword({
      body: { currentPassword: changed.password, newPassword: 'second season' },
    });
    await signedOut.api.signOut();
    await owner.api.revokeInvitation({ projectId: other.id, invitationId: revoked.id });
    await owner.api.deleteProject({ projectId: dropped.id });
    const newcomer = await person('Newcomer');
    await addMembers(owner, projectId, [newcomer]);
    await server.stop('SIGKILL');
    expect((await run(['restore', backup])).output).toMatch(/Deletions and revoked codes still hold/);
    await start();

    const { members, restore } = await owner.api.readProject({ projectId });
    expect(members.map(({ displayName }) => displayName)).toEqual(['김민준', 'Changed', 'Out', 'Newcomer']);
    expect(await projectNames(owner)).toEqual(['Other', job.name]);
    expect(await projectNames(newcomer)).toEqual([job.name]);
    expect(await refusalOf(removed.api.listParcels({ projectId }))).toBe('not_member');
    await expect(deleted.api.readProfile()).rejects.toMatchObject({ beside: { accountDeleted: true } });
    expect(await refusalOf(signIn(server, deleted))).toBe('unknown_account');
    expect(JSON.stringify(await withDatabase(storage, dumpTables))).not.toMatch(
      new RegExp(`Yoon|${deleted.id}|${deleted.email}`),
    );
    expect(await refusalOf(signIn(server, changed))).toBe('wrong_password');
    expect(await refusalOf(signIn(server, { ...changed, password: 'second season' }))).toBeNull();
    expect(await refusalOf(signedOut.api.readProfile())).toBe('not_signed_in');
    expect(await refusalOf(removed.api.joinProject({ body: revoked }))).toBe('invalid_code');
    expect(await refusalOf(changed.api.joinProject({ body: working }))).toBeNull();

    expect([restore.backupAt < backedUpAt, backedUpAt < restore.restoredAt]).toEqual([true, true]);
    expect((await wholeHistory(owner, projectId)).slice(0, 3)).toMatchObject([
      { action: 'remove_member', userId: owner.id, subjectName: 'Removed' },
      { action: 'join', userName: 'Newcomer' },
      { action: 'restore', clientTime: restore.backupAt },
    ]);
  });

  test('undoing a restore brings back what it lost, and nobody who was removed', async () => {
    const { run, start, server, owner, job, backup, file } = await workingSite(kind);
    await run(['backup', backup]);
    const pilot = await signUp(server.url, 'Pilot');
    await addMembers(owner, job.id, [pilot]);
    await createJob(owner, { name: 'Later', members: [pilot] });
    await run(['backup', file('friday.sqlite')]);
    await owner.api.removeMember({ projectId: job.id, userId: pilot.id });
    await server.stop();

    await run(['restore', backup]);
    await run(['restore', file('friday.sqlite')]);
    await start();
    expect([await projectNames(owner), await projectNames(pilot)]).toEqual([['Later', job.name], ['Later']]);
  });
});

test.each([
  ['gone', (file) => rmSync(file)],
  ['ruined', (file) => writeFileSync(file, 'ruined'.repeat(1000))],
  ['new and empty', (file, storage) => (rmSync(file), withDatabase(storage, async () => {}))],
])(
  'when the replaced database is %s, a restore ends every sign-in and code, and says what to repeat',
  async (state, spoil) => {
    const { run, start, storage, server, owner, job, backup } = await workingSite('sqlite');
    const { invitation } = await owner.api.invite({ projectId: job.id, body: {} });
    await run(['backup', backup]);
    await server.stop();
    await spoil(sqliteFile(storage.dataDir), storage);

    const { output } = await run(['restore', backup]);
    expect(output).toMatch(/every sign-in and join code has been ended[^]*deletions[^]*removals[^]*password/);
    expect(existsSync(/kept at (.*)/.exec(output)?.[1] ?? '')).toBe(state !== 'gone');
    await start();
    expect(await refusalOf(owner.api.readProfile())).toBe('not_signed_in');
    const stranger = await signUp(server.url, 'Stranger');
    expect(await refusalOf(stranger.api.joinProject({ body: invitation }))).toBe('invalid_code');
    expect(await projectNames({ api: connect(server.url, (await signIn(server, owner)).token) })).toEqual([
      job.name,
    ]);
  },
);

test('an account whose deletion is not on record, as under 0.1.0, stays deleted', async () => {
  const { run, storage, server, owner, job, backup } = await workingSite('sqlite');
  const pilot = await signUp(server.url, 'Pilot');
  await addMembers(owner, job.id, [pilot]);
  await run(['backup', backup]);
  await pilot.api.deleteAccount();
  await server.stop();
  await withDatabase(storage, (database) => database.write((tx) => tx.deleteFrom('erased').execute()));

  await run(['restore', backup]);
  expect((await withDatabase(storage, dumpTables)).users).toMatchObject([{ id: owner.id }]);
});

test('a replaced database that is older than the backup brings back no member or password', async () => {
  const { run, start, storage, server, owner, job, backup, file } = await workingSite('sqlite');
  const pilot = await signUp(server.url, 'Pilot');
  await addMembers(owner, job.id, [pilot]);
  await run(['backup', file('older.sqlite')]);
  await owner.api.removeMember({ projectId: job.id, userId: pilot.id });
  await run(['reset-password', owner.email]);
  await run(['backup', backup]);
  await server.stop();
  copyFileSync(file('older.sqlite'), sqliteFile(storage.dataDir));

  await run(['restore', backup]);
  await start();
  expect(await projectNames(pilot)).toEqual([]);
  expect(await refusalOf(owner.api.readProfile())).toBe('not_signed_in');
  expect(await refusalOf(signIn(server, owner))).toBe('wrong_password');
});

test.runIf(databaseKinds.includes('postgres'))(
  'a move from SQLite to PostgreSQL signs nobody out',
  async () => {
    const { run, serve, server, owner, job, backup } = await workingSite('sqlite');
    await server.stop();
    await run(['backup', backup]);
    const moved = { DATABASE_URL: (await installation('postgres')).storage.databaseUrl };

    await run(['restore', backup], moved);
    expect(await projectNames({ api: connect((await serve(moved)).url, owner.token) })).toEqual([job.name]);
  },
);
