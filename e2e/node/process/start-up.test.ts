import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import manifest from '../../../package.json';
import { connect } from '../../../scripts/samples/api';
import { createJob, loadParcels, mark, signUp } from '../../../scripts/samples/crew';
import { withDatabase } from '../../../server/src/cli/existing-database';
import { databaseKinds } from '../../../server/src/testing/databases';
import { installation, WEB_PAGE, wholeHistory } from './pestwork';

function expectRefusal({ status, output }, message, expectedStatus = 1) {
  expect(output).toMatch(message);
  expect(output).not.toMatch(/^\s+at /m);
  expect(status).toBe(expectedStatus);
}

test('with no arguments it serves the API and the browser app, and has no accounts', async () => {
  const { url } = await (await installation('sqlite')).serve();
  expect(await (await fetch(url)).text()).toBe(WEB_PAGE);
  const signingIn = connect(url).signIn({ body: { email: 'lead@example.com', password: 'any password' } });
  await expect(signingIn).rejects.toMatchObject({ code: 'unknown_account' });
});

test('--help and --version answer whatever the settings, and create nothing', async () => {
  const { run, storage } = await installation('sqlite');
  expect(await run(['--version'], { PORT: 'bad' })).toEqual({ status: 0, output: `${manifest.version}\n` });
  const help = await run(['restore', '--help'], { PORT: 'bad' });
  expect(help).toEqual({
    status: 0,
    output: expect.stringMatching(/backup[^]*restore[^]*reset-password[^]*PORT/),
  });
  expect(readdirSync(storage.dataDir)).toEqual([]);
});

test.each([
  [['serve'], /no command serve/],
  [['--port', '80'], /no option --port/],
  [['backup'], /backup takes one argument/],
  [['restore', 'a', 'b'], /restore takes one argument/],
])('the arguments %j are explained', async (args, message) => {
  expectRefusal(await (await installation('sqlite')).run(args), message, 2);
});

test.each([
  [{ PORT: 'eighty' }, /PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://localhost/x' }, /DATABASE_URL must start with postgres/],
  [{ TRUST_PROXY: 'nginx' }, /TRUST_PROXY must be/],
  [{ WEB_DIR: 'no-such-folder' }, /no browser app in .*no-such-folder/],
])('the setting %j is explained', async (settings, message) => {
  expectRefusal(await (await installation('sqlite')).run([], settings), message);
});

test('a data folder that cannot be used is explained', async () => {
  const { run, file } = await installation('sqlite');
  writeFileSync(file('a-file'), '');
  expectRefusal(await run([], { DATA_DIR: file('a-file') }), /Cannot open the database in .*a-file/);
});

test('an unreachable PostgreSQL is explained without its password', async () => {
  const { run, storage } = await installation('sqlite');
  const result = await run([], {
    DATABASE_URL: `postgres://crew:hunter2@localhost/x?host=${storage.dataDir}`,
  });
  expectRefusal(result, /Cannot open the database at DATABASE_URL/);
  expect(result.output).not.toContain('hunter2');
});

test('a busy port is explained', async () => {
  const { port } = new URL((await (await installation('sqlite')).serve()).url);
  expectRefusal(
    await (await installation('sqlite')).run([], { PORT: port }),
    `Port ${port} is already in use`,
  );
});

describe.each(databaseKinds)('on %s', (kind) => {
  test('a database from a newer version is refused', async () => {
    const { run, storage } = await installation(kind);
    await withDatabase(storage, (database) =>
      database.write((tx) =>
        sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(tx),
      ),
    );
    expectRefusal(await run([]), /newer version/);
  });

  test('accounts, tokens, parcels and history survive a restart', async () => {
    const { start } = await installation(kind);
    const server = await start();
    const owner = await signUp(server.url, 'Kim');
    const job = await createJob(owner, { parcels: 30 });
    await mark(owner, job.parcels[0], { status: 'completed' });
    const { parcels, cursor } = await loadParcels(owner, job.id);
    const history = await wholeHistory(owner, job.id);

    expect(await server.stop('SIGINT')).toEqual({ status: 0, output: expect.stringMatching(/Stopped\.\n$/) });
    await start();
    expect((await loadParcels(owner, job.id)).parcels).toEqual(parcels);
    expect((await loadParcels(owner, job.id, cursor)).parcels).toEqual([]);
    expect(await wholeHistory(owner, job.id)).toEqual(history);
  });

  test('a request under way is answered before the server stops', async () => {
    const server = await (await installation(kind)).serve();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const underWay = request(`${server.url}/auth/signin`, { method: 'POST', headers, agent: false });
    await once(underWay, 'continue');

    const stopped = server.stop();
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 4000);
    underWay.end(JSON.stringify({ email: 'kim@example.com', password: 'long enough', createAccount: true }));
    const [response] = await once(underWay, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect((await stopped).status).toBe(0);
  });
});
