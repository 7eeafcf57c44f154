import assert from 'node:assert/strict';
import { isRefusedCompletion, isTransition, sortByCode } from '@pestwork/core';
import { pullParcels, selectParcelView } from '@/store/parcels';
import { selectSyncLists } from '@/store/queue';
import { keyOf } from './world';

async function readServer(world) {
  const parcels = new Map();
  const entries = [];
  for (const { projectId } of world.projects) {
    parcels.set(projectId, sortByCode((await world.asOwner('listParcels', { projectId })).parcels));
    let cursor;
    do {
      const page = await world.asOwner('listHistory', { projectId, query: { cursor } });
      entries.push(...page.entries);
      cursor = page.cursor;
    } while (cursor);
  }
  entries.reverse();
  const logOf = (parcelId) =>
    entries.filter((entry) => entry.parcelId === parcelId && entry.action === 'status_change');
  return { parcels, entries, logOf };
}

function checkLogsAreLegalPaths({ parcels, logOf }) {
  for (const parcel of [...parcels.values()].flat()) {
    let status = 'pending';
    for (const { fromStatus, toStatus } of logOf(parcel.id)) {
      assert(
        fromStatus === status && isTransition(status, toStatus),
        `illegal path: ${status} → ${toStatus}`,
      );
      status = toStatus;
    }
    assert.deepEqual([parcel.status, parcel.version], [status, logOf(parcel.id).length + 1]);
  }
}

function checkPromise(world, { entries, logOf }) {
  for (const [key, line] of world.ledger) {
    const log = logOf(line.parcelId).map(keyOf);
    const times = log.filter((logged) => logged === key).length;
    const listed = selectSyncLists(line.phone.state)
      .reviews.flatMap((review) => review.changes)
      .find(({ payload }) => keyOf(payload) === key);

    assert(times <= (line.mustNotApply ? 0 : 1), `applied too often: ${key}`);
    assert(!(times === 1 && listed && !line.retried), `applied, yet shown as refused: ${key}`);
    assert(times === 1 || listed || line.released || !line.shownAsSaved, `lost: ${key}`);
    if (times === 1) world.count('changes applied');
    if (listed) world.count('changes left in review');
    if (line.retried) continue;

    const { after, version } = line.basis;
    const slot = after ? log.indexOf(after) + 1 || NaN : version - 1;
    assert(times === 0 || log[slot] === key, `applied on top of something its author never saw: ${key}`);
    assert(listed?.outcome.refusal !== 'stale_version' || slot < log.length, `refused with no rival: ${key}`);

    if (listed && isRefusedCompletion(listed.payload, listed.outcome.refusal)) {
      const told = entries.filter(
        (entry) => entry.action === 'refused_completion' && entry.lat === listed.payload.lat,
      );
      assert.equal(told.length, 1, `the owner must hear once of ${key}`);
    }
  }
}

function checkPhoneEqualsServer(phone, { parcels }, mayLackCache) {
  const { waiting, flagged, stranded } = selectSyncLists(phone.state);
  assert.deepEqual([...waiting, ...flagged, ...stranded], [], 'the queue did not drain');
  for (const [projectId, expected] of parcels) {
    const view = selectParcelView(phone.state, projectId);
    if (view || !mayLackCache) assert.deepEqual(sortByCode(view.parcels), expected);
  }
}

export async function checkWorld(world) {
  assert.ifError(world.crash);
  const server = await readServer(world);
  checkLogsAreLegalPaths(server);
  checkPromise(world, server);
  for (const phone of world.phones) checkPhoneEqualsServer(phone, server, false);

  // What is in storage must lead to the same place as what was in memory.
  for (const phone of world.phones) await phone.launch();
  await world.calm();
  checkPromise({ ...world, count() {} }, await readServer(world));
  for (const phone of world.phones) {
    checkPhoneEqualsServer(phone, server, false);
    phone.hasSignal = false;
    await phone.launch();
    for (const { projectId } of world.projects) await phone.dispatch(pullParcels(projectId));
    checkPhoneEqualsServer(phone, server, true);
    phone.kill();
  }
}
