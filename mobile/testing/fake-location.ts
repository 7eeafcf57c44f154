/** Stands in for expo-location: `jest.mock('expo-location', () => jest.requireActual('@/testing/fake-location').expoLocation)`. */
export const gps = {
  permission: 'granted',
  /** What the user answers when the system asks. */
  answer: 'granted',
  watchers: new Set(),

  reset(permission = 'granted') {
    Object.assign(this, { permission, answer: 'granted' });
    expoLocation.requestForegroundPermissionsAsync.mockClear();
  },

  report({ lat, lng }, { ageMs = 0, ...coords } = {}) {
    const location = {
      timestamp: Date.now() - ageMs,
      coords: { latitude: lat, longitude: lng, accuracy: 5, heading: -1, speed: 0, ...coords },
    };
    for (const watcher of [...this.watchers]) watcher(location);
  },
};

export const expoLocation = {
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined', GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => ({ status: gps.permission }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: (gps.permission = gps.answer) })),
  watchPositionAsync: jest.fn(async (_options, watcher) => {
    gps.watchers.add(watcher);
    return { remove: () => gps.watchers.delete(watcher) };
  }),
};
