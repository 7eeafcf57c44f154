import { Refusal } from '@pestwork/core';
import type { ApiCall } from '@/services/api/api-client';
import { succeeds } from '@/storage/key-value';
import { amendSession, readSession, writeSession, type Session } from '@/storage/session-vault';
import { createAccount, readStored } from './account';
import { inBackground, signedInAccount, type Account, type AppThunk } from './context';
import { readLanguage } from './preferences';
import { fetchProfile } from './profile';
import { listProjects } from './projects';
import { queueStep } from './queue-steps';
import { accountClosed, userKnown } from './slices/session';

const meansDeleted = (error: unknown) => error instanceof Refusal && error.beside?.accountDeleted === true;

const closeAccount =
  (expiredEmail: string | null = null): AppThunk<void> =>
  (dispatch, _getState, context) => {
    context.account?.close();
    context.account = null;
    dispatch(accountClosed(expiredEmail));
  };

/** The queue stays in storage, for this account's next sign-in. */
const endSession =
  (account: Account, expiredEmail?: string): AppThunk =>
  (dispatch, _getState, { services, sessionTurn }) => {
    if (account.isOpen()) dispatch(closeAccount(expiredEmail));
    return sessionTurn(() => amendSession(services.secrets, account.token, null));
  };

const forgetAccount =
  (account: Account): AppThunk =>
  async (dispatch) => {
    await dispatch(endSession(account));
    await account.queueTurn(() => account.storage.forgetEverything());
  };

const openAccount =
  (session: Session): AppThunk<Promise<Account>> =>
  async (dispatch, getState, context) => {
    if (context.account) dispatch(closeAccount());
    const account: Account = createAccount(session, {
      services: context.services,
      dispatch,
      getState,
      onTokenRefused: (refusal) =>
        dispatch(meansDeleted(refusal) ? forgetAccount(account) : endSession(account, session.user.email)),
    });
    await readStored(account).catch((error: unknown) => {
      account.close();
      throw error;
    });
    context.account = account;
    account.dispatch(userKnown(session.user));

    void listProjects(account);
    void account.sender.run();
    inBackground(
      queueStep(account, (changes) =>
        account.storage.changes.sweep(changes.filter(({ neverSent }) => !neverSent)),
      ),
    );
    return account;
  };

/**
 * Shows what the phone has stored, without waiting for the network: at launch, and whenever another tab has
 * written. Rejects if the queue cannot be read.
 */
export const launch = (): AppThunk => (dispatch, getState, context) =>
  context.sessionTurn(async () => {
    const [session] = await Promise.all([readSession(context.services.secrets), dispatch(readLanguage())]);
    const { account } = context;
    if (!session) {
      if (getState().session.phase !== 'signed_out') dispatch(closeAccount());
    } else if (session.token !== account?.token) {
      inBackground(fetchProfile(await dispatch(openAccount(session))));
    } else {
      if (JSON.stringify(session.user) !== JSON.stringify(getState().session.user))
        dispatch(userKnown(session.user));
      await readStored(account);
    }
  });

/** Rejects with `unknown_account` until it is called with `createAccount`. */
export const signIn =
  (body: ApiCall<'signIn'>['body']): AppThunk =>
  async (dispatch, _getState, { services, sessionTurn }) => {
    const session = await services.connect({ token: null }).signIn({ body });
    await sessionTurn(async () => {
      await writeSession(services.secrets, session);
      await dispatch(openAccount(session));
    });
  };

/** Works offline too: the token then leaves the phone and expires by itself. */
export const signOut = (): AppThunk => async (dispatch, _getState, context) => {
  const account = signedInAccount(context);
  const ended = dispatch(endSession(account));
  inBackground(account.api.signOut({}));
  await ended;
  await succeeds(account.storage.forgetCopies());
};

/** A repeat after a lost reply finds the account gone, which is what was asked for. */
export const deleteAccount = (): AppThunk => async (dispatch, _getState, context) => {
  const account = signedInAccount(context);
  await account.api.deleteAccount({}).catch((error: unknown) => {
    if (!meansDeleted(error)) throw error;
  });
  await dispatch(forgetAccount(account));
};
