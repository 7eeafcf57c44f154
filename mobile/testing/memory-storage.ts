/** A phone's disk. Like a browser's, it has a quota and writes a batch one entry at a time. */
export class MemoryDisk {
  entries = new Map();
  secrets = new Map();
  /** In characters. */
  capacity = Infinity;
  /** Called before each entry is written or removed, with its key. It may kill the app. */
  beforeWrite = (_key) => {};

  get used() {
    let sum = 0;
    for (const [key, value] of this.entries) sum += key.length + value.length;
    return sum;
  }

  /** Leaves room for `spare` more characters. */
  fill(spare = 0) {
    this.capacity = this.used + spare;
  }

  /** Once `isAlive` answers false, nothing more is written and no call ever returns. */
  open(isAlive = () => true) {
    const call =
      (work) =>
      async (...given) => {
        await Promise.resolve();
        const result = isAlive() ? work(...given) : undefined;
        return isAlive() ? result : new Promise(() => {});
      };
    const mayWrite = (key) => {
      if (isAlive()) this.beforeWrite(key);
      return isAlive();
    };

    const keyValue = {
      getAllKeys: call(() => [...this.entries.keys()]),
      multiGet: call((keys) => keys.map((key) => [key, this.entries.get(key) ?? null])),
      multiSet: call((pairs) => {
        for (const [key, value] of pairs) if (mayWrite(key)) this.set(key, value);
      }),
      multiRemove: call((keys) => {
        for (const key of keys) if (mayWrite(key)) this.entries.delete(key);
      }),
    };
    const secrets = {
      getItemAsync: call((key) => this.secrets.get(key) ?? null),
      setItemAsync: call((key, value) => void (mayWrite(key) && this.secrets.set(key, value))),
      deleteItemAsync: call((key) => void (mayWrite(key) && this.secrets.delete(key))),
    };
    return { keyValue, secrets };
  }

  set(key, value) {
    const growth = value.length - (this.entries.get(key)?.length ?? -key.length);
    if (growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity) {
      throw new Error('The quota has been exceeded.');
    }
    this.entries.set(key, value);
  }
}
