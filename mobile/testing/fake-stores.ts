import { Platform } from 'react-native';

export const deviceStores = {
  /** What survives a restart. */
  disk: new Map(),
  /** iOS keeps a copy in memory, and writes all of it whenever a key changes. */
  manifest: new Map(),
  isFull: false,
  secrets: new Map(),
  /** As on Android once the keystore has lost the key of what it holds. */
  undecryptable: new Set(),

  restart() {
    this.manifest = new Map(this.disk);
  },

  wipe() {
    Object.assign(this, { disk: new Map(), secrets: new Map(), undecryptable: new Set(), isFull: false });
    this.restart();
  },
};

/** On a full phone, Android rolls a write back and can still remove. iOS fails both, and keeps them in memory. */
function commit(change, needsRoom) {
  const { manifest, isFull } = deviceStores;
  if (isFull && needsRoom && Platform.OS === 'android') throw new Error('database or disk is full');
  if (!change(manifest)) return;
  if (isFull && Platform.OS === 'ios') throw new Error('Failed to write manifest file.');
  deviceStores.disk = new Map(manifest);
}

export const asyncStorage = {
  getAllKeys: async () => [...deviceStores.manifest.keys()],
  multiGet: async (keys) => keys.map((key) => [key, deviceStores.manifest.get(key) ?? null]),
  async multiSet(entries) {
    if (entries.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    commit((manifest) => entries.map(([key, text]) => manifest.set(key, text)), true);
  },
  multiRemove: async (keys) =>
    commit((manifest) => keys.filter((key) => manifest.delete(key)).length > 0, false),
};

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const secureStore = {
  async getItemAsync(key) {
    if (deviceStores.undecryptable.has(key)) throw new Error(`Could not decrypt the value for key '${key}'`);
    return deviceStores.secrets.get(checked(key)) ?? null;
  },
  async setItemAsync(key, value) {
    deviceStores.undecryptable.delete(key);
    deviceStores.secrets.set(checked(key), value);
  },
  deleteItemAsync: async (key) => void deviceStores.secrets.delete(checked(key)),
};
