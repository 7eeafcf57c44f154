import { randomInt } from 'node:crypto';
import { emailField, makeJoinCode, Refusal } from '@pestwork/core';
import { resetPassword } from '../accounts/passwords';
import type { DatabaseSettings } from '../database/open';
import { StartupError } from '../settings';
import { requireDatabase, withDatabase } from './existing-database';

/** The password is made here, so it is never in a shell's history, and it can be read out over the phone. */
export async function giveNewPassword(settings: DatabaseSettings, address: string) {
  const { data: email } = emailField.safeParse(address);
  if (!email) throw new StartupError(`${address} is not an e-mail address.`);
  await requireDatabase(settings);

  const password = `${makeJoinCode(randomInt)}-${makeJoinCode(randomInt)}`.toLowerCase();
  await withDatabase(settings, (database) => resetPassword(database, email, password)).catch(
    (error: unknown) => {
      throw error instanceof Refusal ? new StartupError(error.message) : error;
    },
  );
  return password;
}
