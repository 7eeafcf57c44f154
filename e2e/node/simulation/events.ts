import { DAY_MS } from '@pestwork/core';
import { pullParcels } from '@/store/parcels';
import { refreshProjects } from '@/store/projects';
import { retryFlagged } from '@/store/queue';
import { signIn, signOut } from '@/store/session';
import * as acts from './acts';
import { checkAllSentIsTrue } from './checks';
import * as faults from './faults';
import { isSignedIn } from './world';

const byUser = (act) => async (world, phone) => {
  await world.bringToFront(phone);
  if (isSignedIn(phone)) await act(world, phone);
};
const byOwner = (act) => (world) => byUser(act)(world, world.pick(world.tabsOf(world.pilots[0])));
const starts = (thunkOf) => (world, phone) => void world.start(phone, thunkOf(world));

async function signInAgain(world, phone) {
  await world.bringToFront(phone);
  if (!isSignedIn(phone)) void world.start(phone, signIn(phone.pilot.credentials));
}

/** Each with how often it happens. */
const events = {
  deliver: [450, faults.onPacket('advance')],
  lose: [25, faults.onPacket('lose', ({ reply }) => (reply ? 'lost replies' : 'lost requests'))],
  delay: [15, faults.onPacket('delay', 'requests repeated late')],
  goodSignal: [20, (world) => world.deliverAll()],
  toggleSignal: [20, faults.toggleSignal],
  failSends: [2, faults.failSends],

  tap: [110, byUser(acts.tap)],
  tapAndUndo: [6, byUser(acts.tapAndUndo)],
  note: [15, byUser(acts.note)],
  askForReset: [15, byUser(acts.askForReset)],
  withdraw: [12, byUser(acts.withdraw)],
  withdrawInARace: [6, byUser(acts.withdrawInARace)],
  withdrawAfterAnUnrecordedSend: [3, byUser(acts.withdrawAfterAnUnrecordedSend)],
  review: [35, byUser(acts.review)],
  retryFlagged: [5, byUser(starts(() => retryFlagged()))],
  lookAtSyncStatus: [30, byUser(checkAllSentIsTrue)],
  correct: [20, byOwner(acts.correct)],
  decide: [50, byOwner(acts.decide)],
  leaveApp: [20, (_world, phone) => phone.wake('background')],
  signOut: [2, byUser(starts(signOut))],
  signIn: [30, signInAgain],

  poll: [50, starts((world) => pullParcels(world.pick(world.projects).projectId))],
  listProjects: [10, starts(refreshProjects)],
  timers: [70, (_world, phone) => phone.runTimers()],
  storageEvents: [20, (_world, phone) => phone.hearOtherTabs()],
  tabs: [15, faults.openOrCloseTab],
  aDayPasses: [4, (world) => world.server.clock.advance(DAY_MS)],

  killSoon: [20, faults.killSoon],
  kill: [8, (_world, phone) => phone.kill()],
  fillDisk: [6, faults.fillDisk],
  refuseWrites: [6, faults.refuseWrites],
  mendDisk: [20, faults.mendDisk],
  damage: [5, faults.damage],
  loseSecretsKey: [1, faults.loseSecretsKey],
  setClock: [6, faults.setClock],
  expireToken: [4, faults.expireToken],
  reassign: [15, faults.reassign],
  changeCrew: [4, faults.changeCrew],
  restartServer: [0.5, faults.restartServer],
  failServerStorage: [1.5, faults.failServerStorage],
  backUp: [2, (world) => world.server.backUp('backup')],
  rollBack: [1.5, faults.rollBack],
};

/** `weights` replaces those of some events. */
export async function playRandomEvent(world, weights = {}) {
  const choices = Object.entries(events).map(([name, [weight, event]]) => [weights[name] ?? weight, event]);
  let roll = world.random() * choices.reduce((sum, [weight]) => sum + weight, 0);
  const [, event] = choices.find(([weight]) => (roll -= weight) < 0) ?? choices[0];
  world.server.clock.advance(1 + world.below(1500));
  await event(world, world.pick(world.phones));
  await world.rest();
}
