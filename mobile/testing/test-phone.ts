import { createAppStore } from '@/store';
import { launch } from '@/store/session';
import { MemoryDisk } from './memory-storage';

let idsMade = 0;

/**
 * The app's real store and sync code on a disk in memory. `network` gives `connect`, and may replace any
 * other service. The queue's timers, Undo's hold among them, run only when the test says so.
 */
export class TestPhone {
  clockSkewMs = 0;
  store;
  timers = new Set();
  wakeListeners = new Set();
  life = { alive: false };
  catchUp = () => Promise.resolve();
  /** Gives services to use in place of some of the phone's own. */
  replaceServices = (_services) => ({});

  /** Phones that are given the same disk are tabs of one browser. */
  constructor(network, sharedDisk) {
    this.network = network;
    this.disk = sharedDisk ?? new MemoryDisk();
    this.isBrowser = !!sharedDisk;
  }

  /** A fresh store on the same disk, not yet launched. */
  boot() {
    this.kill();
    const life = (this.life = { alive: true });
    const whileAlive = (client) =>
      new Proxy(client, {
        get: (target, name) => (call) =>
          life.alive
            ? target[name](call).finally(() => life.alive || new Promise(() => {}))
            : new Promise(() => {}),
      });

    const services = {
      ...this.disk.open(
        () => life.alive,
        () => (this.hasUnheardWrites = true),
      ),
      otherTabs: this.isBrowser
        ? { watch: (listener) => (this.onOthersWrite = listener), catchUp: this.catchUp }
        : null,
      newId: () => `id-${Date.now().toString(36)}-${(idsMade += 1)}`,
      random: () => 0.5,
      schedule: (task, delayMs) => {
        const timer = { task, delayMs };
        if (life.alive) this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
      afterPaint: () => Promise.resolve(),
      watchWakes: (listener) => {
        this.wakeListeners.add(listener);
        // As netinfo does once it knows its state.
        listener('network_found');
        return () => this.wakeListeners.delete(listener);
      },
      ...this.network,
      steadyNow: () => (this.network.now ?? Date.now)(),
      now: () => (this.network.now ?? Date.now)() + this.clockSkewMs,
      connect: (credentials) => whileAlive(this.network.connect(credentials)),
    };
    this.store = createAppStore({ ...services, ...this.replaceServices(services) });
    return this.store;
  }

  /** Starts the app, or kills it and starts it again. */
  launch() {
    return this.boot().dispatch(launch());
  }

  kill() {
    this.life.alive = false;
    this.timers.clear();
    this.wakeListeners.clear();
  }

  get state() {
    return this.store.getState();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  wake(kind) {
    for (const listener of [...this.wakeListeners]) listener(kind);
  }

  /** Delivers the browser's storage events, which a test may hold back as a frozen tab's would be. */
  hearOtherTabs() {
    if (!this.hasUnheardWrites) return false;
    this.hasUnheardWrites = false;
    this.onOthersWrite?.();
    return true;
  }

  runTimers() {
    const due = [...this.timers];
    this.timers.clear();
    for (const { task } of due) task();
  }
}
