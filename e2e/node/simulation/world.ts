import { setImmediate as nextTurn } from 'node:timers/promises';
import { pullParcels } from '@/store/parcels';
import { savePreferences } from '@/store/preferences';
import { refreshProjects } from '@/store/projects';
import { flushQueue, retryFlagged } from '@/store/queue';
import { signIn } from '@/store/session';
import { TestPhone } from '@/testing/test-phone';
import { seededRandom } from '../../../scripts/samples/random';
import { sampleProject, TEST_PASSWORD } from '../../../server/src/testing/test-server';
import { Network } from './network';

let worldsMade = 0;

/** One seed's crew, projects and phones, with a ledger of everything that was shown as saved. */
export class World {
  phones = [];
  projects = [];
  /** By `keyOf`: what the phone showed when the change was made, and what its author did with it. */
  ledger = new Map();
  tapsMade = 0;

  constructor(server, seed, tamper, tally) {
    this.server = server;
    this.random = seededRandom(seed);
    this.network = new Network(server, tamper);
    this.count = (event) => (tally[event] = (tally[event] ?? 0) + 1);
  }

  below = (limit) => Math.floor(this.random() * limit);
  pick = (items) => items[this.below(items.length)];
  asOwner = (name, call) => this.server.call(this.ownerToken, name, call);

  async populate() {
    worldsMade += 1;
    for (let left = 3 + this.below(4); left > 0; left--)
      await this.addPhone(`pilot${left}.${worldsMade}@example.com`);
    this.ownerToken = this.phones[0].spareToken;
    for (const parcelCount of [5, 2]) await this.addProject(parcelCount);
    for (const phone of this.phones) await phone.launch();
    await this.calm();
    for (const phone of this.phones) await phone.dispatch(savePreferences({ locationExplained: true }));
  }

  async addPhone(email) {
    const credentials = { email, password: TEST_PASSWORD, createAccount: true };
    const { token, user } = await this.server.call(undefined, 'signIn', { body: credentials });
    const phone = new TestPhone({
      now: this.server.clock.now,
      connect: (given) => this.network.connect(() => phone.hasSignal, given),
    });
    this.phones.push(
      Object.assign(phone, { credentials, userId: user.id, spareToken: token, hasSignal: true }),
    );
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
    const { code } = (await this.asOwner('invite', { projectId, body: {} })).invitation;
    for (const { spareToken } of this.phones)
      await this.server.call(spareToken, 'joinProject', { body: { code } });
  }

  /** Starts something on a phone without waiting: the network decides when, and whether, it ends. */
  start(phone, thunk) {
    return phone.dispatch(thunk).catch((error) => {
      if (error instanceof TypeError) this.crash ??= error;
    });
  }

  /** Lets the phones run until each waits for the network or a timer. */
  async rest() {
    await nextTurn();
    for (const phone of this.phones.filter(({ life }) => !life.alive)) {
      this.count('app kills');
      void phone.launch();
      await this.rest();
    }
  }

  async deliverAll() {
    await this.rest();
    for (let left = 5000; this.network.packets.length > 0; left--) {
      if (left === 0) throw new Error('The phones never stop sending.');
      await this.network.advance(this.network.packets[0]);
      await this.rest();
    }
  }

  /** Ends every fault and lets every phone catch up. */
  async calm() {
    for (const phone of this.phones) {
      phone.hasSignal = true;
      Object.assign(phone.disk, { capacity: Infinity, beforeWrite() {} });
    }
    await this.deliverAll();
    for (const { projectId } of this.projects) await this.letEveryoneIn(projectId);

    const steps = [
      refreshProjects,
      (phone) => phone.state.session.phase === 'signed_out' && signIn(phone.credentials),
      (phone) => phone.state.session.phase === 'signed_in' && retryFlagged(),
      flushQueue,
      ...this.projects.map(
        ({ projectId }) =>
          () =>
            pullParcels(projectId),
      ),
    ];
    for (const step of steps) {
      for (const phone of this.phones) {
        const thunk = step(phone);
        if (thunk) void this.start(phone, thunk);
      }
      await this.deliverAll();
    }
  }
}

/** Each tap carries a latitude of its own, which follows it into the server's log and through a retry. */
export const keyOf = ({ lat, status, toStatus }) => `${lat} ${status ?? toStatus}`;
