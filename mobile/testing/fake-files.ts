/** The phone's file picker, cache folder and share sheet. */
export const phoneFiles = {
  /** What the user picks next. Null cancels. */
  picked: null,
  isFull: false,
  cache: new Map(),
  shared: [],
};

beforeEach(
  () => void Object.assign(phoneFiles, { picked: null, isFull: false, cache: new Map(), shared: [] }),
);

export const documentPicker = {
  getDocumentAsync: async () =>
    phoneFiles.picked ? { canceled: false, assets: [phoneFiles.picked] } : { canceled: true, assets: null },
};

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${encodeURIComponent(name)}`;
    }
    create({ overwrite } = {}) {
      if (phoneFiles.cache.has(this.uri) && !overwrite) throw new Error('The file already exists');
    }
    write(bytes) {
      if (phoneFiles.isFull) throw new Error('No space left on device');
      phoneFiles.cache.set(this.uri, bytes);
    }
  },
};

export const sharing = {
  shareAsync: async (uri, { mimeType }) =>
    void phoneFiles.shared.push({ uri, mimeType, bytes: phoneFiles.cache.get(uri) }),
};
