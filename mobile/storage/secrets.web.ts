import AsyncStorage from '@react-native-async-storage/async-storage';
import { erase } from './key-value';
import type { SecretStore } from './session-vault';

/** Browsers have no keychain; the server's content policy keeps foreign scripts away from this storage. */
export const secrets: SecretStore = {
  getItemAsync: (key) => AsyncStorage.getItem(key),
  setItemAsync: (key, value) => AsyncStorage.setItem(key, value),
  deleteItemAsync: (key) => erase(AsyncStorage, [key]),
};
