import { DAY_MS, moveObstacle, sheetPath, statuses } from '@pestwork/core';
import { pullParcels, selectParcelView } from '@/store/parcels';
import { refreshProjects, selectProject } from '@/store/projects';
import {
  discardChange,
  recordStatus,
  retryFlagged,
  retryReview,
  selectSyncLists,
  withdrawChange,
} from '@/store/queue';
import { signIn, signOut } from '@/store/session';
import { withFollowers } from '@/services/sync/chains';
import { keyOf } from './world';

const isSignedIn = (phone) => phone.state.session.phase === 'signed_in';

/** What a change made now would be made on top of: the phone's own unsent change, or a server version. */
function basisOf(phone, projectId, parcelId) {
  const view = selectParcelView(phone.state, projectId);
  const unsent = view?.unsent.get(parcelId);
  return unsent ? { after: keyOf(unsent.payload) } : { version: view?.find(parcelId)?.version };
}

function enter(world, phone, changes, firstBasis, shownAsSaved) {
  let basis = firstBasis;
  for (const change of changes) {
    const key = keyOf(change);
    world.ledger.set(key, { phone, parcelId: change.parcelId, basis, shownAsSaved });
    basis = { after: key };
  }
}

async function tap(world, phone) {
  const { projectId, parcelIds } = world.pick(world.projects);
  const parcel = selectParcelView(phone.state, projectId)?.find(world.pick(parcelIds));
  const project = selectProject(phone.state, projectId);
  if (!parcel || !project) return;
  const actor = { userId: phone.userId, role: project.role };
  const status = world.pick(
    statuses.filter((to) => !moveObstacle(parcel, sheetPath(parcel.status, to)[0], actor)),
  );
  if (!status) return;

  const position = { lat: 35 + (world.tapsMade += 1) / 1024, lng: 127 };
  const changes = sheetPath(parcel.status, status).map((step) => ({
    ...position,
    status: step,
    parcelId: parcel.id,
  }));
  const basis = basisOf(phone, projectId, parcel.id);
  enter(world, phone, changes, basis, false);

  const request = { projectId, parcelIds: [parcel.id], status, source: 'sheet', reason: 'wind', position };
  void phone.dispatch(recordStatus(request)).then(
    ({ recorded }) => {
      world.count('taps saved');
      enter(world, phone, changes, basis, recorded.length > 0);
    },
    () => {
      world.count('taps refused by full storage');
      for (const change of changes) world.ledger.get(keyOf(change)).mustNotApply = true;
    },
  );
}

/** The user has asked to be rid of these; a kill may still leave them. */
function release(world, changes) {
  const lines = changes.map(({ payload }) => world.ledger.get(keyOf(payload)));
  for (const line of lines) line.released = true;
  return lines;
}

function withdraw(world, phone) {
  const { changes } = phone.state.queue;
  const chosen = world.pick(changes.filter(({ neverSent }) => neverSent));
  if (!chosen) return;
  const lines = release(
    world,
    withFollowers(changes, ({ tapId }) => tapId === chosen.tapId),
  );
  void world.start(phone, withdrawChange(chosen.payload.actionId)).then((withdrawn) => {
    if (withdrawn) world.count('withdrawals');
    for (const line of lines) line.mustNotApply = withdrawn;
  });
}

function review(world, phone) {
  const chosen = world.pick(selectSyncLists(phone.state).reviews);
  if (!chosen) return;
  if (world.random() < 0.3) {
    release(world, chosen.changes);
    world.count('discards');
    return void world.start(phone, discardChange(chosen.id));
  }

  // Retry may leave out the first steps, and starts from the parcel as it is now.
  const lines = chosen.changes.map(({ payload }) => world.ledger.get(keyOf(payload)));
  for (const line of lines) line.retried = true;
  release(world, chosen.changes.slice(0, -1));
  world.count('retries');
  void world.start(phone, retryReview(chosen.id));
}

function killSoon(world, phone) {
  let writesLeft = world.below(6);
  phone.disk.beforeWrite = () => {
    if (writesLeft-- > 0) return;
    phone.disk.beforeWrite = () => {};
    phone.kill();
  };
}

async function expireToken(world, phone) {
  const [stored] = phone.disk.secrets.values();
  if (!stored) return;
  world.count('expired tokens');
  await world.server.call(JSON.parse(stored).token, 'signOut', {}).catch(() => {});
}

async function reassign(world) {
  const { projectId, parcelIds } = world.pick(world.projects);
  const assigneeId = world.random() < 0.4 ? null : world.pick(world.phones).userId;
  world.count('reassignments');
  // Refused when that member has just been removed.
  await world
    .asOwner('assignParcels', { projectId, body: { parcelIds: [world.pick(parcelIds)], assigneeId } })
    .catch(() => {});
}

async function changeCrew(world, { userId }) {
  const { projectId } = world.pick(world.projects);
  if (world.random() < 0.5) return world.letEveryoneIn(projectId);
  await world.asOwner('removeMember', { projectId, userId }).then(
    () => world.count('removals'),
    () => {},
  );
}

async function restartServer(world) {
  world.count('server restarts');
  for (const packet of [...world.network.packets]) world.network.lose(packet);
  await world.server.restart();
}

const onPacket = (act, event) => async (world) => {
  const packet = world.pick(world.network.packets);
  if (!packet) return;
  if (event) world.count(typeof event === 'string' ? event : event(packet));
  await world.network[act](packet);
};

/** Sends keep failing while the server's health check passes, which is what flags a change. */
async function failSends(world, phone) {
  for (let round = 0; round < 30; round++) {
    phone.runTimers();
    await world.rest();
    for (const packet of [...world.network.packets]) {
      if (packet.name === 'sendChanges') world.network.lose(packet);
      else await world.network.advance(packet);
    }
  }
  if (selectSyncLists(phone.state).flagged.length > 0) world.count('phones with flagged changes');
}

function toggleSignal(_world, phone) {
  phone.hasSignal = !phone.hasSignal;
  phone.wake(phone.hasSignal ? 'network_found' : 'network_lost');
}

const whenSignedIn = (event) => (world, phone) => isSignedIn(phone) && event(world, phone);
const starts = (makeThunk) => whenSignedIn((world, phone) => void world.start(phone, makeThunk(world)));

/** Each with how often it happens. */
const events = [
  [400, onPacket('advance')],
  [25, onPacket('lose', ({ reply }) => (reply ? 'lost replies' : 'lost requests'))],
  [15, onPacket('delay', 'requests repeated late')],
  [130, whenSignedIn(tap)],
  [50, starts((world) => pullParcels(world.pick(world.projects).projectId))],
  [10, starts(refreshProjects)],
  [40, (_world, phone) => phone.runTimers()],
  [20, toggleSignal],
  [12, whenSignedIn(withdraw)],
  [30, whenSignedIn(review)],
  [5, starts(() => retryFlagged())],
  [3, failSends],
  [20, killSoon],
  [8, (_world, phone) => phone.kill()],
  [8, (world, phone) => phone.disk.fill(world.below(600))],
  [10, (_world, phone) => (phone.disk.capacity = Infinity)],
  [6, (world, phone) => (phone.clockSkewMs = (world.below(800) - 400) * DAY_MS)],
  [5, expireToken],
  [2, starts(signOut)],
  [
    30,
    (world, phone) =>
      phone.state.session.phase === 'signed_out' && void world.start(phone, signIn(phone.credentials)),
  ],
  [15, reassign],
  [4, changeCrew],
  [1.5, restartServer],
];

const totalWeight = events.reduce((sum, [weight]) => sum + weight, 0);

export async function playRandomEvent(world) {
  let roll = world.random() * totalWeight;
  const [, event] = events.find(([weight]) => (roll -= weight) < 0) ?? events[0];
  world.server.clock.advance(world.below(3000));
  await event(world, world.pick(world.phones));
  await world.rest();
}
