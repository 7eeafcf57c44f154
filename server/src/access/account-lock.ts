import { Refusal, type RefusalCode } from '@pestwork/core';
import type { Sql } from '../database/sql';
import { updateUser, type UserRow } from './account-queries';

/** Until the transaction ends, the account cannot be deleted, and other requests that lock it wait. */
export async function lockAccount(tx: Sql, userId: string) {
  if (!(await updateUser(tx, userId))) throw new Refusal('not_signed_in');
}

/** Checking a password takes a while, during which it may have been changed or reset. */
export async function lockCheckedAccount(tx: Sql, checked: UserRow, refusal: RefusalCode) {
  const account = await updateUser(tx, checked.id);
  if (account?.passwordHash !== checked.passwordHash) throw new Refusal(refusal);
  return account;
}
