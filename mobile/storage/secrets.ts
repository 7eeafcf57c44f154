import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './session-vault';

export const secrets: SecretStore = { getItemAsync, setItemAsync, deleteItemAsync };
