import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type PermissionResponse,
} from 'expo-location';

export type LocationPermission = 'unasked' | 'granted' | 'denied';

const byStatus: Record<PermissionStatus, LocationPermission> = {
  [PermissionStatus.UNDETERMINED]: 'unasked',
  [PermissionStatus.GRANTED]: 'granted',
  [PermissionStatus.DENIED]: 'denied',
};

// A browser with no Permissions API throws. Work goes on without a position, as after a refusal.
const settle = (answer: Promise<PermissionResponse>) =>
  answer.then(
    ({ status }) => byStatus[status],
    (): LocationPermission => 'denied',
  );

export const readPermission = () => settle(getForegroundPermissionsAsync());

/** Shows the system's question. Say first who will see the position. */
export const askPermission = () => settle(requestForegroundPermissionsAsync());
