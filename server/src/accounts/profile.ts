import { Refusal, type BodyOf, type Endpoints } from '@pestwork/core';
import type { UserContext } from '../access/context';
import { deletePositionsOf } from '../positions/queries';
import { toUser, updateUser } from '../access/account-queries';

export const editProfile = (
  { database, user }: UserContext,
  { sharesLocation, ...fields }: BodyOf<Endpoints['editProfile']>,
) =>
  database.write(async (tx) => {
    const sharing = sharesLocation === undefined ? undefined : sharesLocation ? 1 : 0;
    const row = await updateUser(tx, user.id, { ...fields, sharesLocation: sharing });
    if (!row) throw new Refusal('not_signed_in');
    if (sharesLocation === false) await deletePositionsOf(tx, user.id);
    return { user: toUser(row) };
  });
