import { setImmediate as nextTurn } from 'node:timers/promises';
import { pullParcels } from '@/store/parcels';
import { refreshProjects } from '@/store/projects';
import { flushQueue, retryFlagged } from '@/store/queue';
import { signIn } from '@/store/session';
import { MemoryDisk } from '@/testing/memory-storage';
import { TestPhone } from '@/testing/test-phone';
import { seededRandom } from '../../../scripts/samples/random';
import { sampleProject, TEST_PASSWORD } from '../../../server/src/testing/test-server';
import { keyOf, Ledger } from './ledger';
import { Network } from './network';

let worldsMade = 0;

export const isSignedIn = (phone) => phone.state.session.phase === 'signed_in';

/** One seed's crew and projects. Each pilot has a phone, or a browser whose tabs count as phones on one disk. */
export class World {
  pilots = [];
  phones = [];
  projects = [];
  ledger = new Ledger();
  /** Tabs that wait for the others' writes to reach them. */
  catchingUp = [];
  actsMade = 0;
  isRolledBack = false;

  /** `tamper` and `weaken` switch a defence off, on the wire or in a phone's services. */
  constructor(server, seed, tally, { tamper = (send, name, call) => send(name, call), weaken }) {
    this.server = server;
    this.weaken = weaken;
    this.random = seededRandom(seed);
    this.count = (event) => (tally[event] = (tally[event] ?? 0) + 1);
    this.network = new Network(async ({ token, name, call }) => {
      const reply = await tamper((sentName, sentCall) => server.call(token, sentName, sentCall), name, call);
      if (reply?.outcomes?.length)
        for (const change of call.body.changes) this.ledger.arrived.add(keyOf(change));
      return reply;
    });
  }

  below = (limit) => Math.floor(this.random() * limit);
  pick = (items) => items[this.below(items.length)];
  asOwner = (name, call) => this.server.call(this.pilots[0].spareToken, name, call);
  tabsOf = (pilot) => this.phones.filter((phone) => phone.pilot === pilot);

  async populate() {
    worldsMade += 1;
    await this.server.rollBack('empty', true);
    for (let left = 3 + this.below(3); left > 0; left--)
      await this.addPilot(`pilot${left}.${worldsMade}@example.com`);
    for (const parcelCount of [5, 2]) await this.addProject(parcelCount);
    await this.calm();
    await this.server.backUp('backup');
  }

  async addPilot(email) {
    const credentials = { email, password: TEST_PASSWORD, createAccount: true };
    const { token, user } = await this.server.call(undefined, 'signIn', { body: credentials });
    const browserDisk = this.random() < 0.5 ? new MemoryDisk() : undefined;
    const pilot = { credentials, userId: user.id, spareToken: token, hasSignal: true, browserDisk };
    this.pilots.push(pilot);
    await this.openTab(pilot);
  }

  async openTab(pilot) {
    const network = {
      now: this.server.clock.now,
      connect: (given) => this.network.connect(() => pilot.hasSignal, given),
    };
    const phone = Object.assign(new TestPhone(network, pilot.browserDisk), {
      pilot,
      clockSkewMs: this.tabsOf(pilot)[0]?.clockSkewMs ?? 0,
      catchUp: () => new Promise((resolve) => this.catchingUp.push(resolve)),
      replaceServices: ({ keyValue, ...own }) => {
        const multiRemove = (keys) =>
          Promise.resolve(phone.removalLag).then(() => keyValue.multiRemove(keys));
        const services = { ...own, keyValue: { ...keyValue, multiRemove } };
        return { ...services, ...this.weaken?.(services) };
      },
    });
    this.phones.push(phone);
    this.launch(phone);
    await this.rest();
  }

  async addProject(parcelCount) {
    const projectId = (await this.asOwner('createProject', { body: sampleProject })).project.id;
    const parcelIds = [];
    for (let at = 0; at < parcelCount; at++) {
      const body = { code: `P-${at}`, areaM2: 1000 + at, lat: 35.8, lng: 126.9 };
      parcelIds.push((await this.asOwner('addParcel', { projectId, body })).parcel.id);
    }
    this.projects.push({ projectId, parcelIds });
    await this.letEveryoneIn(projectId);
  }

  async letEveryoneIn(projectId) {
    const { members } = await this.asOwner('readProject', { projectId });
    for (const { userId, spareToken } of this.pilots) {
      if (members.some((member) => member.userId === userId)) continue;
      const { code } = (await this.asOwner('invite', { projectId, body: {} })).invitation;
      await this.server.call(spareToken, 'joinProject', { body: { code } });
    }
  }

  /** Starts something on a phone without waiting: the network decides when, and whether, it ends. */
  start(phone, thunk) {
    return phone.dispatch(thunk).catch((error) => {
      if (error instanceof TypeError) this.crash ??= error;
    });
  }

  launch(phone) {
    phone.launch().catch((error) => (this.crash ??= error));
  }

  /** Lets the phones run until each waits for the network or a timer. */
  async rest() {
    await nextTurn();
    const dead = this.phones.filter(({ life }) => !life.alive);
    const waiting = this.catchingUp.splice(0);
    for (const phone of dead) {
      this.count('app kills');
      this.launch(phone);
    }
    for (const resume of waiting) resume();
    if (dead.length + waiting.length > 0) await this.rest();
  }

  /** A tab hears of the others' writes at the latest when its user turns to it. */
  async bringToFront(...phones) {
    while (phones.filter((phone) => phone.hearOtherTabs()).length > 0) await this.rest();
  }

  async deliverAll() {
    await this.rest();
    for (let left = 5000; this.network.packets.length > 0; left--) {
      if (left === 0) throw new Error('The phones never stop sending.');
      await this.network.advance(this.pick(this.network.packets));
      await this.rest();
    }
  }

  /** Ends every fault and lets every phone catch up. */
  async calm() {
    for (const { pilot, disk } of this.phones) {
      pilot.hasSignal = true;
      Object.assign(disk, { capacity: Infinity, refuses: null, beforeWrite() {} });
    }
    await this.deliverAll();
    for (const { projectId } of this.projects) await this.letEveryoneIn(projectId);

    const isFirstTab = (phone) => phone === this.tabsOf(phone.pilot)[0];
    const pulls = this.projects.map(
      ({ projectId }) =>
        () =>
          pullParcels(projectId),
    );
    const steps = [
      refreshProjects,
      (phone) => !isSignedIn(phone) && isFirstTab(phone) && signIn(phone.pilot.credentials),
      () => retryFlagged(),
      flushQueue,
      ...pulls,
      // A poll may be the first to show that the database has gone back.
      ...(this.isRolledBack ? [refreshProjects, ...pulls] : []),
    ];
    for (const step of steps) {
      await this.bringToFront(...this.phones);
      for (const phone of this.phones) {
        const thunk = step(phone);
        if (thunk) void this.start(phone, thunk);
      }
      await this.deliverAll();
    }
    await this.bringToFront(...this.phones);
  }
}
