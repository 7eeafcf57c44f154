import assert from 'node:assert/strict';
import { isTransition, sortByCode } from '@pestwork/core';
import { wentToOwner } from '@/services/sync/chains';
import { pullParcels, selectParcelView } from '@/store/parcels';
import { selectIsAllSent, selectSyncLists } from '@/store/queue-lists';
import { rollBack } from './faults';
import { isReleased, keyOf } from './ledger';

// The server tells lost work from new work by a parcel's last twelve versions.
const MOST_VERSIONS_LOST = 11;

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
  const isMove = ({ action }) => action === 'status_change' || action === 'correction';
  const movesOf = (parcelId) => entries.filter((entry) => entry.parcelId === parcelId && isMove(entry));
  return { parcels, all: [...parcels.values()].flat(), entries, movesOf };
}

function checkLogsAreLegalPaths({ all, movesOf }) {
  for (const parcel of all) {
    let status = 'pending';
    for (const { action, fromStatus, toStatus } of movesOf(parcel.id)) {
      const isLegal = action === 'correction' || isTransition(status, toStatus);
      assert(fromStatus === status && isLegal, `illegal path: ${status} → ${toStatus}`);
      status = toStatus;
    }
    assert.deepEqual([parcel.status, parcel.version], [status, movesOf(parcel.id).length + 1]);
  }
}

/** An applied change sits directly on what its author saw, and a stale one had a real rival. */
function checkPlace({ key, basis }, log, refusal) {
  const slot = basis.after ? log.indexOf(basis.after) + 1 || NaN : basis.version - 1;
  assert(!log.includes(key) || log[slot] === key, `applied on top of something its author never saw: ${key}`);
  assert(refusal !== 'stale_version' || slot < log.length, `refused with no rival: ${key}`);
}

function checkPromise(world, { entries, movesOf }, count = () => {}) {
  const { ledger, isRolledBack } = world;
  for (const [key, line] of ledger.lines) {
    const { state } = world.tabsOf(line.pilot)[0];
    const isThis = ({ payload }) => keyOf(payload) === key;
    const listed = selectSyncLists(state)
      .reviews.flatMap((review) => review.changes)
      .find(isThis);
    const isDecided =
      !listed && state.queue.changes.some((change) => change.state === 'refused' && isThis(change));
    const isShownAsDamaged = state.queue.unreadable.some(({ id }) => id === line.damagedId);
    const times = entries.filter((entry) => keyOf(entry) === key).length;
    const told = entries.filter(
      ({ action, lat }) => action === 'refused_completion' && key === `${lat} completed`,
    ).length;

    // The owner may accept a completion that its pilot is retrying.
    assert(times <= (line.mustNotApply ? 0 : line.retried ? told + 1 : 1), `applied too often: ${key}`);
    assert(!(times > 0 && listed && !line.retried && told === 0), `applied, yet shown as refused: ${key}`);
    const isExcused = isReleased(line) || !line.shownAsSaved || (line.hasNoCopy && isRolledBack);
    assert(times > 0 || listed || isDecided || isShownAsDamaged || isExcused, `lost: ${key}`);
    if (times > 0) count(`applied: ${line.kind}`);
    if (listed) count('left in review');
    if (isDecided) count('closed by a decision');
    if (line.retried || line.kind !== 'status_change') continue;

    assert(
      told <= 1 && (told === 1 || !listed || !wentToOwner(listed)),
      `the owner must hear once of ${key}`,
    );
    if (
      told === 0 &&
      !isRolledBack &&
      !ledger.uncertainParcels.has(line.parcelId) &&
      !ledger.lines.get(line.basis.after)?.retried
    ) {
      checkPlace(line, movesOf(line.parcelId).map(keyOf), listed?.outcome.refusal);
    }
  }
}

export function checkAllSentIsTrue({ ledger }, { state, pilot }) {
  if (!selectIsAllSent(state)) return;
  for (const line of ledger.lines.values()) {
    if (line.pilot !== pilot || !line.shownAsSaved || line.kind === 'correction') continue;
    assert(ledger.arrived.has(line.key) || isReleased(line), `"Everything is sent" without ${line.key}`);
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

async function checkWhenCalm(world, count) {
  await world.calm();
  assert.ifError(world.crash);
  const server = await readServer(world);
  if (!world.isRolledBack) checkLogsAreLegalPaths(server);
  checkPromise(world, server, count);
  for (const phone of world.phones) checkPhoneEqualsServer(phone, server, false);
  return server;
}

/** With no new work in between, the phones put back the same record, in whichever order they return. */
async function checkRestoreGivesAllBack(world, before) {
  const { uncertainParcels, doubts, hasLostRuling } = world.ledger;
  const uncertain = new Set([...uncertainParcels, ...[...doubts].flatMap(({ parcelIds }) => parcelIds)]);
  await rollBack(world);
  const backup = await readServer(world);
  const after = await checkWhenCalm(world);

  const recordOf = ({ code, status, version, completedBy, completedAt }) =>
    [code, status, version, completedBy, completedAt].join();
  before.all.forEach((parcel, at) => {
    if (
      hasLostRuling ||
      uncertain.has(parcel.id) ||
      parcel.version - backup.all[at].version > MOST_VERSIONS_LOST
    )
      return;
    const [was, is] = [parcel, after.all[at]].map(recordOf);
    assert(was === is, `a restore changed the record: ${was} became ${is}`);
    world.count('parcels equal after a restore');
  });
}

async function checkDecisionsCloseCards(world) {
  for (const { projectId } of world.projects) {
    const entryIds = (await world.asOwner('listDecisions', { projectId })).waiting.map(({ id }) => id);
    await world.asOwner('decide', {
      projectId,
      body: { decision: world.pick(['accept', 'dismiss']), entryIds },
    });
  }
  // What is in storage must lead to the same place as what was in memory.
  for (const phone of world.phones) world.launch(phone);
  const server = await checkWhenCalm(world);
  for (const { state } of world.phones) {
    assert(
      !selectSyncLists(state).reviews.some(({ mine }) => wentToOwner(mine)),
      'a decided card stayed open',
    );
  }
  return server;
}

export async function checkWorld(world) {
  const settled = await checkWhenCalm(world, world.count);
  if (!world.isRolledBack && world.random() < 0.5) await checkRestoreGivesAllBack(world, settled);
  const server = await checkDecisionsCloseCards(world);

  for (const phone of world.phones) {
    phone.pilot.hasSignal = false;
    await phone.launch();
    for (const { projectId } of world.projects) await phone.dispatch(pullParcels(projectId));
    checkPhoneEqualsServer(phone, server, true);
    phone.kill();
  }
}
