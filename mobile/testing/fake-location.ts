import { Platform } from 'react-native';

/** What the stand-in for expo-location answers. */
export const gps = {
  permission: 'undetermined',
  isPrecise: true,
  /** What the user answers when the system asks. */
  answer: 'granted',
  watchers: new Set(),

  reset(permission = 'granted') {
    Object.assign(this, { permission, isPrecise: true, answer: 'granted' });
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

/** An approximate position is `granted` too, and only the platform's details tell. */
const permissionResponse = () => ({
  status: gps.permission,
  ...(Platform.OS === 'android'
    ? { android: { accuracy: gps.isPrecise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: gps.isPrecise ? 'full' : 'reduced' } }),
});

export const expoLocation = {
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined', GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => permissionResponse(),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    if (gps.permission === 'undetermined') gps.permission = gps.answer;
    return permissionResponse();
  }),
  watchPositionAsync: jest.fn(async (_options, watcher) => {
    gps.watchers.add(watcher);
    return { remove: () => gps.watchers.delete(watcher) };
  }),
};
