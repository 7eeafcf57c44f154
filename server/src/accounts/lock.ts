import { Refusal } from '@pestwork/core';
import type { Sql } from '../database/sql';
import { updateUser } from './queries';

/** Until the transaction ends, the account cannot be deleted, and other requests that lock it wait. */
export async function lockAccount(tx: Sql, userId: string) {
  if (!(await updateUser(tx, userId))) throw new Refusal('not_signed_in');
}
