import { getRandomValues } from 'expo-crypto';

/** 128 random bits in hex. `randomUUID` is missing in a browser on plain http, such as an office LAN. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
