import type { User } from '@pestwork/core';
import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ApiCall } from '@/services/api/api-client';
import { AccountSync, type SyncEvent } from '@/services/sync/account-sync';
import { sessionVault, type Session } from '@/storage/session-vault';
import { accountClosed, signedInAccount, type AppThunk } from './context';
import { linkSlice } from './link';
import { parcelsSlice } from './parcels';
import { loadAccountPreferences, loadLanguage } from './preferences';
import { projectsSlice } from './projects';
import { queueSlice } from './queue';

export interface SessionState {
  phase: 'starting' | 'signed_out' | 'signed_in';
  user: User | null;
  /** The address whose token the server stopped accepting, so that Sign-in can say so. */
  expiredEmail: string | null;
}

const initialState: SessionState = { phase: 'starting', user: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userKnown: (_, { payload }: PayloadAction<User>): SessionState => ({
      phase: 'signed_in',
      user: payload,
      expiredEmail: null,
    }),
    tokenExpired(state, { payload }: PayloadAction<string>) {
      state.expiredEmail = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => ({ ...initialState, phase: 'signed_out' })),
});

const { userKnown, tokenExpired } = sessionSlice.actions;

function actionFor(event: Exclude<SyncEvent, { kind: 'signed_out' }>): UnknownAction {
  switch (event.kind) {
    case 'link':
      return linkSlice.actions.linkChanged(event.state);
    case 'projects':
      return projectsSlice.actions.directoryChanged(event.state);
    case 'queue':
      return queueSlice.actions.queueChanged(event.changes);
    case 'parcels':
      return parcelsSlice.actions.mirrorChanged(event);
  }
}

/** The queue stays in storage, for this account's next sign-in. */
const closeAccount = (): AppThunk => (dispatch, _getState, context) => {
  context.account?.stop();
  context.account = null;
  dispatch(accountClosed());
  return sessionVault(context.services.secrets).remove();
};

const openAccount =
  (session: Session): AppThunk =>
  async (dispatch, _getState, context) => {
    context.account?.stop();
    const account = new AccountSync(context.services, session, (event) => {
      if (event.kind !== 'signed_out') return void dispatch(actionFor(event));
      void dispatch(closeAccount());
      dispatch(tokenExpired(session.user.email));
    });
    context.account = account;
    await dispatch(loadAccountPreferences());
    await account.start();
    if (context.account === account) dispatch(userKnown(session.user));
  };

const keepProfile =
  (account: AccountSync, user: User): AppThunk =>
  async (dispatch, _getState, context) => {
    if (context.account !== account) return;
    dispatch(userKnown(user));
    await sessionVault(context.services.secrets).write({ token: account.token, user });
  };

/** Opens the phone's own copy without waiting for the network. Rejects if storage cannot be read. */
export const launch = (): AppThunk => async (dispatch, _getState, context) => {
  const [session] = await Promise.all([
    sessionVault(context.services.secrets).read(),
    dispatch(loadLanguage()),
  ]);
  if (!session) return void dispatch(accountClosed());
  await dispatch(openAccount(session));

  // The profile may have changed on another phone. Offline, the stored one serves.
  const { account } = context;
  account?.link.api
    .readProfile({})
    .then(({ user }) => dispatch(keepProfile(account, user)))
    .catch(() => undefined);
};

/** Rejects with `unknown_account` until it is called with `createAccount`. */
export const signIn =
  (body: ApiCall<'signIn'>['body']): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const session = await services.connect({ token: null }).signIn({ body });
    await sessionVault(services.secrets).write(session);
    await dispatch(openAccount(session));
  };

export const saveProfile =
  (body: ApiCall<'editProfile'>['body']): AppThunk =>
  async (dispatch, _getState, context) => {
    const account = signedInAccount(context);
    const { user } = await account.link.api.editProfile({ body });
    await dispatch(keepProfile(account, user));
  };

export const setLocationSharing = (sharesLocation: boolean) => saveProfile({ sharesLocation });

/** Works offline too: the token then leaves the phone and expires by itself. */
export const signOut = (): AppThunk => async (dispatch, _getState, context) => {
  const account = signedInAccount(context);
  const closed = dispatch(closeAccount());
  account.link.api.signOut({}).catch(() => undefined);
  await closed;
  await account.forgetCopies();
};

export const deleteAccount = (): AppThunk => async (dispatch, _getState, context) => {
  const account = signedInAccount(context);
  await account.link.api.deleteAccount({});
  await dispatch(closeAccount());
  await account.forgetEverything();
};
