import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import type { LocationPermission } from './fix';

/** Both systems call it granted when only the neighbourhood is. */
function toPermission({ status, android, ios }: LocationPermissionResponse): LocationPermission {
  if (status !== PermissionStatus.GRANTED) return status === PermissionStatus.DENIED ? 'denied' : 'unasked';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const queryPermission = () => getForegroundPermissionsAsync().then(toPermission);

export const requestPermission = () => requestForegroundPermissionsAsync().then(toPermission);
