import type { User } from '@pestwork/core';
import type { ApiCall } from '@/services/api/api-client';
import { succeeds } from '@/storage/key-value';
import { amendSession } from '@/storage/session-vault';
import { accountThunk, type Account, type AppState } from './context';
import { changePreferences } from './preferences';
import { userKnown } from './slices/session';

async function keepProfile(account: Account, { user }: { user: User }) {
  account.dispatch(userKnown(user));
  return account.isOpen() && succeeds(amendSession(account.services.secrets, account.token, user));
}

/** It may have changed on another phone. */
export const fetchProfile = (account: Account) =>
  account.profileTurn(async () => keepProfile(account, await account.api.readProfile({})));

async function editProfile(account: Account, body: ApiCall<'editProfile'>['body']) {
  const isKept = await keepProfile(account, await account.api.editProfile({ body }));
  if (isKept && body.sharesLocation === false) await changePreferences(account, { sharingOffUnsent: false });
}

export const saveProfile = accountThunk((account, body: ApiCall<'editProfile'>['body']) =>
  account.profileTurn(() => editProfile(account, body)),
);

const isSharingOffUnsent = (state: AppState) => state.preferences.account.sharingOffUnsent;

export const selectSharesLocation = (state: AppState) =>
  !!state.session.user?.sharesLocation && !isSharingOffUnsent(state);

export async function sendSharingOff(account: Account) {
  const isDue = () => isSharingOffUnsent(account.getState());
  if (!isDue()) return;
  await account.profileTurn(async () => {
    if (isDue()) await editProfile(account, { sharesLocation: false });
  });
}

/** Off holds at once, and reaches the server ahead of the queue. On needs the server's word. */
export const setLocationSharing = accountThunk(async (account, sharesLocation: boolean) => {
  if (sharesLocation) {
    await account.profileTurn(async () => {
      await editProfile(account, { sharesLocation });
      await changePreferences(account, { sharingOffUnsent: false });
    });
  } else if (await changePreferences(account, { sharingOffUnsent: true })) void account.sender.run();
  else await sendSharingOff(account);
});
