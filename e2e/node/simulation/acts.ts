import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { correctedStatuses, moveObstacle, sheetPath, statuses } from '@pestwork/core';
import { parcelIdOf, withFollowers } from '@/services/sync/chains';
import { selectParcelView } from '@/store/parcels';
import { savePreferences } from '@/store/preferences';
import { refreshProjects, selectProject } from '@/store/projects';
import { selectSyncLists } from '@/store/queue-lists';
import {
  addNote,
  discardChange,
  recordStatus,
  requestReset,
  retryReview,
  undoTap,
  withdrawChange,
} from '@/store/queue';
import { callServer } from '@/store/server';
import { selectUndoableTap } from '@/store/taps';
import { isSignedIn } from './world';

// What people do on their phones.

function pickParcel(world, phone) {
  const { projectId, parcelIds } = world.pick(world.projects);
  return selectParcelView(phone.state, projectId)?.find(world.pick(parcelIds));
}

/** Enters a tap's actions in the ledger, and makes it. */
function save(world, phone, { id, projectId }, actions, thunkOf) {
  const position = { lat: 35 + (world.actsMade += 1) / 1024, lng: 127 };
  const lines = world.ledger.enter(
    phone,
    projectId,
    id,
    actions.map((action) => ({ ...action, ...position })),
  );
  if (!phone.state.preferences.account.locationExplained) {
    void world.start(phone, savePreferences({ locationExplained: true }));
  }
  phone.dispatch(thunkOf({ projectId, parcelIds: [id], position })).then(
    ({ recorded }) => {
      world.count(`saved: ${actions[0].kind}`);
      for (const line of lines) line.shownAsSaved = recorded.length > 0;
    },
    (error) => {
      if (error instanceof TypeError) world.crash ??= error;
      world.count('taps refused by the storage');
      for (const line of lines) line.mustNotApply = true;
    },
  );
  return lines;
}

export function tap(world, phone) {
  const parcel = pickParcel(world, phone);
  if (!parcel) return;
  const actor = { userId: phone.pilot.userId, role: selectProject(phone.state, parcel.projectId).role };
  const status = world.pick(
    statuses.filter((to) => !moveObstacle(parcel, sheetPath(parcel.status, to)[0], actor)),
  );
  if (!status) return;

  const reviews = selectSyncLists(phone.state).reviews.filter(({ parcelId }) => parcelId === parcel.id);
  const actions = sheetPath(parcel.status, status).map((step) => ({ kind: 'status_change', status: step }));
  const lines = save(world, phone, parcel, actions, (target) =>
    recordStatus({ ...target, status, source: 'sheet', reason: 'wind' }),
  );
  for (const { changes, mine } of reviews) {
    if (mine.payload.status === 'completed' && status !== 'completed') continue;
    for (const line of world.ledger.linesOf(changes)) (line.answers ??= []).push(lines.at(-1));
  }
  return { projectId: parcel.projectId, lines };
}

export function note(world, phone) {
  const parcel = pickParcel(world, phone);
  const text = `note ${world.actsMade}`;
  if (parcel) save(world, phone, parcel, [{ kind: 'note' }], (target) => addNote({ ...target, note: text }));
}

export function askForReset(world, phone) {
  const parcel = pickParcel(world, phone);
  if (parcel && parcel.status !== 'pending')
    save(world, phone, parcel, [{ kind: 'reset_request' }], requestReset);
}

/** A retry that is taken back leaves its review; anything else must never be applied. */
function takeBack(world, phone, isChosen, thunk) {
  const taken = withFollowers(phone.state.queue.changes, isChosen);
  const lines = world.ledger.linesOf(taken).filter(({ retried }) => !retried);
  // A kill may still leave them.
  for (const line of lines) line.released = true;
  void world.start(phone, thunk).then((isTaken) => {
    if (isTaken) world.count('taken back');
    for (const line of lines) line.mustNotApply ||= isTaken;
  });
}

export function withdraw(world, phone) {
  const chosen = world.pick(phone.state.queue.changes.filter(({ neverSent }) => neverSent));
  if (!chosen) return;
  const isChosen = (change) => change.tapId === chosen.tapId && parcelIdOf(change) === parcelIdOf(chosen);
  takeBack(world, phone, isChosen, withdrawChange(chosen.payload.actionId));
}

/** Whatever the network does meanwhile, a tap stays on the phone until its hold ends. */
export async function tapAndUndo(world, phone) {
  const { life } = phone;
  const made = tap(world, phone);
  await world.rest();
  phone.wake('network_found');
  await world.deliverAll();
  if (!made?.lines[0].shownAsSaved || !life.alive || !isSignedIn(phone)) return;
  const held = selectUndoableTap(phone.state, made.projectId);
  assert(held, 'a tap left the phone before its hold was over');
  takeBack(world, phone, ({ tapId }) => tapId === held.tapId, undoTap(held.tapId));
}

/** The user withdraws a tap in one tab, and another takes it for sending before it can see so. */
export async function withdrawInARace(world, phone) {
  const rivals = world.tabsOf(phone.pilot).filter((tab) => tab !== phone);
  if (rivals.length === 0) return;
  for (const rival of rivals) void world.start(rival, refreshProjects());
  tap(world, phone);
  await world.deliverAll();
  await world.bringToFront(phone, ...rivals);
  phone.removalLag = nextTurn();
  withdraw(world, phone);
  for (const rival of rivals) rival.runTimers();
}

/** A phone that can write nothing sends a tap and is killed. With room again, its user tries to withdraw. */
export async function withdrawAfterAnUnrecordedSend(world, phone) {
  tap(world, phone);
  await world.rest();
  phone.disk.refuses = 'everything';
  world.ledger.noteDiskFault();
  phone.wake('background');
  await world.deliverAll();
  phone.kill();
  phone.disk.refuses = null;
  await world.rest();
  withdraw(world, phone);
}

export function review(world, phone) {
  const chosen = world.pick(selectSyncLists(phone.state).reviews);
  if (!chosen) return;
  const lines = world.ledger.linesOf(chosen.changes);
  if (world.random() < 0.3) {
    for (const line of lines) line.released = true;
    // Without the pilot's copy, an acceptance of it cannot come back after a restore.
    world.ledger.uncertainParcels.add(chosen.parcelId);
    world.count('discards');
    return void world.start(phone, discardChange(chosen.id));
  }

  // Retry may leave out the first steps, and starts from the parcel as it is now.
  for (const line of lines) line.retried = true;
  for (const line of lines.slice(0, -1)) line.released = true;
  world.count('retries');
  void world.start(phone, retryReview(chosen.id));
}

/** Until its reply is kept on the phone, a restore can lose an owner's act for good. */
function actAsOwner(world, phone, parcelIds, name, call) {
  const doubt = { parcelIds, diskFailed: phone.disk.capacity < Infinity || !!phone.disk.refuses };
  world.ledger.doubts.add(doubt);
  return world.start(phone, callServer(name, call)).then((reply) => {
    const isKept = !!reply && !doubt.diskFailed && isSignedIn(phone);
    if (isKept) world.ledger.doubts.delete(doubt);
    if (reply) world.count(`answered: ${name}`);
    return { isDone: !!reply, isKept };
  });
}

export function correct(world, phone) {
  const parcel = pickParcel(world, phone);
  if (!parcel) return;
  const { id, projectId, version } = parcel;
  const reason = `correction-${(world.actsMade += 1)}`;
  const [status, completedBy] = [world.pick(correctedStatuses), world.pick(world.pilots).userId];
  const body = { requestId: reason, reason, status, completedBy, parcels: [{ id, version }] };
  const [line] = world.ledger.enter(phone, projectId, id, [{ kind: 'correction', body }]);
  void actAsOwner(world, phone, [id], 'correctRecord', { projectId, body }).then(({ isDone, isKept }) =>
    Object.assign(line, { shownAsSaved: isDone, hasNoCopy: !isKept }),
  );
}

export async function decide(world, phone) {
  const { projectId } = world.pick(world.projects);
  const { waiting, dismissed } = await world.asOwner('listDecisions', { projectId });
  const entry = world.pick([...waiting, ...dismissed]);
  if (!entry) return;
  const decision = dismissed.includes(entry) ? 'reopen' : world.pick(['accept', 'dismiss']);
  void actAsOwner(world, phone, [entry.parcelId], 'decide', {
    projectId,
    body: { decision, entryIds: [entry.id] },
  });
}
