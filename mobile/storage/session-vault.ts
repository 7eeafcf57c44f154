import type { User } from '@pestwork/core';

export interface Session {
  token: string;
  user: User;
}

/** The part of expo-secure-store that we use. */
export interface SecretStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

// One entry, so that a token can never be found beside another account's profile.
const KEY = 'pestwork.1.session';

export const sessionVault = (secrets: SecretStore) => ({
  read: async () => JSON.parse((await secrets.getItemAsync(KEY)) ?? 'null') as Session | null,
  write: (session: Session) => secrets.setItemAsync(KEY, JSON.stringify(session)),
  remove: () => secrets.deleteItemAsync(KEY),
});
