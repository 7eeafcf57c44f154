import { userSchema } from '@pestwork/core';
import { z } from 'zod';
import { StorageFailure } from './key-value';
import { SESSION_KEY } from './keys';
import { decode } from './stored-value';

const sessionKind = { name: 'session', schema: z.object({ token: z.string(), user: userSchema }) };
export type Session = z.infer<typeof sessionKind.schema>;

/** The part of expo-secure-store that we use. */
export interface SecretStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

/** An entry that cannot be read, as when Android has lost its key, only costs a sign-in. */
export const readSession = async (secrets: SecretStore) =>
  decode(sessionKind, await secrets.getItemAsync(SESSION_KEY).catch(() => null));

export const writeSession = (secrets: SecretStore, session: Session) =>
  secrets.setItemAsync(SESSION_KEY, JSON.stringify(session)).catch((cause: unknown) => {
    throw new StorageFailure(cause);
  });

/** Changes or, with null, removes this token's entry. One that another tab has put in its place stays. */
export async function amendSession(secrets: SecretStore, token: string, user: Session['user'] | null) {
  const stored = await readSession(secrets);
  if (stored && stored.token !== token) return;
  if (!user) await secrets.deleteItemAsync(SESSION_KEY);
  else if (stored) await writeSession(secrets, { token, user });
}
