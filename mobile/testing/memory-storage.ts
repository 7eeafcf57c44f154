/** A phone's disk. Like a browser's, it has a quota and writes a batch one entry at a time. */
export class MemoryDisk {
  entries = new Map();
  secrets = new Map();
  /** In characters. */
  capacity = Infinity;
  /** `removals`, or `everything` as on a full iPhone, where any change writes a whole new file. */
  refuses = null;
  /** As when Android has lost the secure store's key. Writing mends it. */
  secretsUnreadable = false;
  /** Called before each entry is written or removed, with its key. It may kill the app. */
  beforeWrite = (_key) => {};
  /** Called with each entry that is removed or emptied. */
  onRemoved = (_key, _text) => {};
  /** Each open tab's listener for the others' writes. */
  watchers = new Set();

  get used() {
    let sum = 0;
    for (const [key, value] of this.entries) sum += key.length + value.length;
    return sum;
  }

  /** Leaves room for `spare` more characters. */
  fill(spare = 0) {
    this.capacity = this.used + spare;
  }

  keysWith = (part) => [...this.entries.keys()].filter((key) => key.includes(part));

  cutShort(key, share = 0.5) {
    const text = this.entries.get(key);
    this.entries.set(key, text.slice(0, Math.max(1, Math.floor(text.length * share))));
  }

  /** Once `isAlive` answers false, nothing more is written and no call ever returns. */
  open(isAlive = () => true, onOthersWrite = () => {}) {
    const watcher = () => (isAlive() ? onOthersWrite() : this.watchers.delete(watcher));
    this.watchers.add(watcher);

    const call =
      (work) =>
      async (...given) => {
        await Promise.resolve();
        const result = isAlive() ? work(...given) : undefined;
        return isAlive() ? result : new Promise(() => {});
      };
    const write = (key, work) => {
      if (isAlive()) this.beforeWrite(key);
      if (!isAlive()) return;
      work();
      for (const other of this.watchers) if (other !== watcher) other();
    };

    const keyValue = {
      getAllKeys: call(() => [...this.entries.keys()]),
      multiGet: call((keys) => keys.map((key) => [key, this.entries.get(key) ?? null])),
      multiSet: call((pairs) => pairs.forEach(([key, value]) => write(key, () => this.set(key, value)))),
      multiRemove: call((keys) => keys.forEach((key) => write(key, () => this.remove(key)))),
    };
    const secrets = {
      getItemAsync: call((key) => {
        if (this.secretsUnreadable) throw new Error('Could not decrypt the value.');
        return this.secrets.get(key) ?? null;
      }),
      setItemAsync: call((key, value) => {
        this.secretsUnreadable = false;
        write(key, () => this.secrets.set(key, value));
      }),
      deleteItemAsync: call((key) => write(key, () => this.secrets.delete(key))),
    };
    return { keyValue, secrets };
  }

  set(key, value) {
    const growth = value.length - (this.entries.get(key)?.length ?? -key.length);
    const isOverQuota = growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity;
    if (isOverQuota || this.refuses === 'everything') throw new Error('The quota has been exceeded.');
    if (!value) this.onRemoved(key, this.entries.get(key) ?? '');
    this.entries.set(key, value);
  }

  remove(key) {
    if (this.refuses && this.entries.has(key)) throw new Error('Failed to write manifest file.');
    this.onRemoved(key, this.entries.get(key) ?? '');
    this.entries.delete(key);
  }
}
