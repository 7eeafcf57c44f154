import { groupings, moveObstacle, progressOf, statuses } from '@pestwork/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countsFor } from '@/components/parcels/filter-parcels';
import { Unreachable } from '@/services/api/api-client';
import { createHttpClient } from '@/services/api/http-client';
import { createHttpTransport } from '@/services/api/http-transport';
import { progressOfView, pullParcels, selectParcelView } from '@/store/parcels';
import { groupsOfView, sharesOfView } from '@/store/project-figures';
import { refreshProjects, selectListedProjects } from '@/store/projects';
import { flushQueue, recordStatus, retryFlagged } from '@/store/queue';
import { signIn } from '@/store/session';
import { TestPhone } from '@/testing/test-phone';
import { createJob, mark, signUp, uploadWorkbook } from '../../scripts/samples/crew';
import { parcelWorkbook } from '../../scripts/samples/parcel-workbook';
import { openLiveServer } from '../support/server';

let server;
beforeAll(async () => void (server = await openLiveServer()));
afterAll(() => server.close());

/** The figures by plain arithmetic on a ledger that the test keeps itself. */
function recount(rows) {
  const sum = (some) => some.reduce((total, row) => total + row.hundredths, 0);
  const having = (status) => rows.filter((row) => row.status === status);
  const [done, target] = [sum(having('completed')), sum(rows) - sum(having('excluded'))];
  const tenths = Math.min(Math.round((done / target) * 1000), done < target ? 999 : 1000);
  return {
    parcelCount: rows.length,
    totalAreaM2: sum(rows) / 100,
    targetAreaM2: target / 100,
    completedAreaM2: done / 100,
    percentCompleted: target ? tenths / 10 : 0,
    byStatus: Object.fromEntries(
      statuses.map((status) => [status, { count: having(status).length, areaM2: sum(having(status)) / 100 }]),
    ),
  };
}

const holderOf = (row) => (row.status === 'completed' ? row.by : row.assigneeId);

const fieldsOf = ({ code, hundredths }) => ({
  code,
  address: code.length > 1 ? `신리 ${code.length}` : null,
  areaM2: hundredths / 100,
  lat: 35.8,
  lng: 126.9,
});

/** A project whose owner has a phone that polls, but sends its own changes only when told to. */
async function openJob() {
  const [owner, ...pilots] = await Promise.all(
    ['Lead', 'Park', 'Lee'].map((name) => signUp(server.url, name)),
  );
  const { id: projectId } = await createJob(owner, { members: pilots });
  const ledger = new Map();
  let isSending = false;
  const phone = new TestPhone({
    connect(credentials) {
      const api = createHttpClient(createHttpTransport(server.url, credentials));
      return {
        ...api,
        sendChanges: (call) => (isSending ? api.sendChanges(call) : Promise.reject(new Unreachable())),
      };
    },
  });
  await phone.launch();
  await phone.dispatch(signIn({ email: owner.email, password: owner.password }));

  const view = () => selectParcelView(phone.state, projectId);
  const parcelOf = (code) => view().parcels.find((parcel) => parcel.code === code);
  const enter = (row) =>
    ledger.set(row.code, { status: 'pending', assigneeId: null, ...ledger.get(row.code), ...row });

  const steps = {
    async import({ rows }) {
      await uploadWorkbook(owner, projectId, await parcelWorkbook(rows.map(fieldsOf)));
      rows.forEach(enter);
    },
    async type({ rows }) {
      for (const row of rows) {
        const call = { projectId, parcelId: parcelOf(row.code)?.id, body: fieldsOf(row) };
        await (call.parcelId ? owner.api.editParcel(call) : owner.api.addParcel(call));
        enter(row);
      }
    },
    async remove({ parcels: [parcel] }) {
      if (parcel?.version !== 1 || view().unsent.has(parcel.id)) return;
      await owner.api.removeParcel({ projectId, parcelId: parcel.id });
      ledger.delete(parcel.code);
    },
    async assign({ parcels, who }) {
      const assigneeId = pilots[who]?.id ?? null;
      await owner.api.assignParcels({
        projectId,
        body: { parcelIds: parcels.map(({ id }) => id), assigneeId },
      });
      for (const { code } of parcels) enter({ code, assigneeId });
    },
    async pilotMarks({ parcels, who, status }) {
      const pilot = pilots[who % pilots.length];
      for (const parcel of parcels) {
        if (
          view().unsent.has(parcel.id) ||
          moveObstacle(parcel, status, { userId: pilot.id, role: 'member' })
        )
          continue;
        await mark(pilot, parcel, { status, reason: 'wind' });
        enter({ code: parcel.code, status, by: pilot.id });
      }
    },
    async ownerTaps({ parcels, status }) {
      const parcelIds = parcels.map(({ id }) => id);
      const { recorded } = await phone.dispatch(
        recordStatus({ projectId, parcelIds, status, reason: 'wind', source: 'selection' }),
      );
      for (const { id, code } of parcels) if (recorded.includes(id)) enter({ code, status, by: owner.id });
    },
    async send() {
      isSending = true;
      await phone.dispatch(retryFlagged());
      await phone.dispatch(flushQueue());
      isSending = false;
      expect(view().unsent.size).toBe(0);
    },
  };

  async function check() {
    await phone.dispatch(pullParcels(projectId));
    const rows = [...ledger.values()];
    const whole = recount(rows);
    const { parcelCount, totalAreaM2, percentCompleted } = whole;
    const onCard = { parcelCount, totalAreaM2, percentCompleted };
    const includesUnsent = view().unsent.size > 0;
    const holders = new Set(rows.map(holderOf));

    expect(progressOfView(view())).toEqual(whole);
    for (const id of holders) {
      const inWorkMode = progressOf(view().parcels.filter(countsFor(id ?? 'unassigned')));
      expect(inWorkMode).toEqual(sharesOfView(view()).get(id));
    }
    expect(sharesOfView(view())).toEqual(
      new Map([...holders].map((id) => [id, recount(rows.filter((row) => holderOf(row) === id))])),
    );
    for (const by of groupings) {
      for (const figure of ['parcelCount', 'completedAreaM2', 'targetAreaM2']) {
        const sum = groupsOfView(view(), by).reduce((total, { progress }) => total + progress[figure], 0);
        expect(sum).toBeCloseTo(whole[figure], 3);
      }
    }
    await phone.dispatch(refreshProjects());
    expect(selectListedProjects(phone.state)).toMatchObject([{ ...onCard, includesUnsent }]);
    if (!includesUnsent) expect((await pilots[0].api.listProjects()).projects).toMatchObject([onCard]);
    return whole;
  }

  await phone.dispatch(refreshProjects());
  await check();
  return async ({ kind, rows = [], ...details }) => {
    const parcels = rows.flatMap(({ code }) => parcelOf(code) ?? []);
    await steps[kind]({ rows, parcels, ...details });
    return check();
  };
}

const anyRows = fc.uniqueArray(
  fc.record({
    code: fc.constantFrom('A', 'B', 'C', '00123', '123'),
    hundredths: fc.integer({ min: 1, max: 5e6 }),
  }),
  { selector: ({ code }) => code, minLength: 1, maxLength: 5 },
);

const anyStep = fc.record({
  kind: fc.oneof(
    { weight: 1, arbitrary: fc.constant('import') },
    { weight: 8, arbitrary: fc.constantFrom('type', 'remove', 'assign', 'send') },
    { weight: 9, arbitrary: fc.constantFrom('pilotMarks', 'ownerTaps') },
  ),
  rows: anyRows,
  who: fc.nat(2),
  status: fc.constantFrom(...statuses),
});

test("the list, Home, Work mode and each member's figures equal a recount after every step", async () => {
  await fc.assert(
    fc.asyncProperty(anyRows, fc.array(anyStep, { minLength: 15, maxLength: 30 }), async (rows, steps) => {
      const take = await openJob();
      for (const step of [{ kind: 'type', rows }, ...steps, { kind: 'send' }]) await take(step);
    }),
    { seed: 20270714, numRuns: 15, endOnFailure: true },
  );
}, 120_000);

test('exclude everything, reset, complete and import a new area: every total equals a recount', async () => {
  const take = await openJob();
  const rows = ['A', 'B'].map((code) => ({ code, hundredths: 100_000 }));
  await take({ kind: 'type', rows });
  await take({ kind: 'ownerTaps', rows, status: 'excluded' });
  expect(await take({ kind: 'send' })).toMatchObject({ targetAreaM2: 0, percentCompleted: 0 });
  await take({ kind: 'ownerTaps', rows, status: 'pending' });
  await take({ kind: 'ownerTaps', rows: [rows[0]], status: 'completed' });
  expect(await take({ kind: 'send' })).toMatchObject({ percentCompleted: 50 });
  const reimport = { kind: 'import', rows: [{ code: 'A', hundredths: 300_000 }] };
  expect(await take(reimport)).toMatchObject({ completedAreaM2: 3000, percentCompleted: 75 });
}, 60_000);
