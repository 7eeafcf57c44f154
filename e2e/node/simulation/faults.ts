import assert from 'node:assert/strict';
import { DAY_MS } from '@pestwork/core';
import { SESSION_KEY } from '@/storage/keys';
import { selectSyncLists } from '@/store/queue-lists';

// What happens to phones, the network and the server.

export const onPacket = (act, event) => async (world) => {
  const packet = world.pick(world.network.packets);
  if (!packet) return;
  if (event) world.count(typeof event === 'string' ? event : event(packet));
  await world.network[act](packet);
};

export function toggleSignal(world, { pilot }) {
  pilot.hasSignal = !pilot.hasSignal;
  for (const tab of world.tabsOf(pilot)) tab.wake(pilot.hasSignal ? 'network_found' : 'network_lost');
}

const flaggedCount = (phone) => selectSyncLists(phone.state).flagged.length;

/** Sends keep failing while the server's health check passes, which is what flags a change. */
export async function failSends(world, phone) {
  for (let round = 0; round < 20; round++) {
    phone.runTimers();
    await world.rest();
    for (const packet of [...world.network.packets]) {
      if (packet.name === 'sendChanges') world.network.lose(packet);
      else await world.network.advance(packet);
    }
  }
  if (flaggedCount(phone) > 0) world.count('phones with flagged changes');
}

export function killSoon(world, phone) {
  let writesLeft = world.below(6);
  phone.disk.beforeWrite = () => {
    if (writesLeft-- > 0) return;
    phone.disk.beforeWrite = () => {};
    phone.kill();
  };
}

export async function openOrCloseTab(world, phone) {
  const { pilot } = phone;
  if (!pilot.browserDisk) return;
  if (world.tabsOf(pilot).length < 2 + world.below(2)) {
    world.count('tabs opened');
    return world.openTab(pilot);
  }
  phone.kill();
  world.phones.splice(world.phones.indexOf(phone), 1);
}

export function fillDisk(world, { disk }) {
  disk.fill(world.below(900));
  world.ledger.noteDiskFault();
  disk.onRemoved = (key, text) => {
    if (key.includes('/acknowledged/') && disk.capacity < Infinity)
      world.ledger.noteCopyLost(text, { hasNoCopy: true });
  };
}

export function refuseWrites(world, { disk }) {
  disk.refuses = world.pick(['removals', 'everything']);
  world.ledger.noteDiskFault();
  world.count(`disks that refuse ${disk.refuses}`);
}

export const mendDisk = (_world, { disk }) => Object.assign(disk, { capacity: Infinity, refuses: null });

/** Cuts a stored value short while the app is closed. */
export function damage(world, { disk, pilot }) {
  const key = world.pick(disk.keysWith(world.random() < 0.5 ? '/change/' : ''));
  const text = disk.entries.get(key);
  if (!text) return;
  if (key.includes('/change/')) world.ledger.noteCopyLost(text, { damagedId: key.split('/').at(-1) });
  if (key.includes('/acknowledged/')) world.ledger.noteCopyLost(text, { hasNoCopy: true });
  world.count('damaged values');
  for (const tab of world.tabsOf(pilot)) tab.kill();
  disk.cutShort(key, world.random());
}

export function loseSecretsKey(world, { disk, pilot }) {
  disk.secretsUnreadable = true;
  for (const tab of world.tabsOf(pilot)) tab.kill();
}

export function setClock(world, { pilot }) {
  const skewMs = world.random() < 0.3 ? 0 : (world.below(800) - 400) * DAY_MS;
  for (const tab of world.tabsOf(pilot)) tab.clockSkewMs = skewMs;
}

export async function expireToken(world, { disk }) {
  const stored = disk.secrets.get(SESSION_KEY);
  if (!stored) return;
  world.count('expired tokens');
  await world.server.call(JSON.parse(stored).token, 'signOut', {}).catch(() => {});
}

export async function reassign(world) {
  const { projectId, parcelIds } = world.pick(world.projects);
  const assigneeId = world.random() < 0.4 ? null : world.pick(world.pilots).userId;
  world.count('reassignments');
  // Refused when that member has just been removed.
  await world
    .asOwner('assignParcels', { projectId, body: { parcelIds: [world.pick(parcelIds)], assigneeId } })
    .catch(() => {});
}

export async function changeCrew(world, { pilot: { userId } }) {
  const { projectId } = world.pick(world.projects);
  if (world.random() < 0.5) return world.letEveryoneIn(projectId);
  await world.asOwner('removeMember', { projectId, userId }).then(
    () => world.count('removals'),
    () => {},
  );
}

export async function restartServer(world) {
  world.count('server restarts');
  world.network.loseAll();
  await world.server.restart();
}

/** For long enough that every waiting change would be flagged, if it counted. */
export async function failServerStorage(world, phone) {
  await world.deliverAll();
  await world.bringToFront(phone);
  const [{ life }, before] = [phone, flaggedCount(phone)];
  world.count('server storage failures');
  await world.server.breakStorage();
  for (let round = 0; round < 7; round++) {
    phone.runTimers();
    await world.deliverAll();
  }
  await world.server.mendStorage();
  assert(!life.alive || flaggedCount(phone) <= before, "a change was flagged for the server's fault");
}

export async function rollBack(world) {
  const byHand = world.random() < 0.6;
  world.count(byHand ? 'databases put back by hand' : 'restores');
  world.isRolledBack = true;
  world.server.clock.advance(1000);
  await world.server.rollBack('backup', byHand);
}
