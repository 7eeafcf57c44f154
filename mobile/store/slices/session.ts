import type { User } from '@pestwork/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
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
    userKnown: (_, { payload: user }: PayloadAction<User>) => ({
      phase: 'signed_in' as const,
      user,
      expiredEmail: null,
    }),
    /** It also starts every other slice afresh: see the root reducer. */
    accountClosed: (_, { payload: expiredEmail }: PayloadAction<string | null>) => ({
      phase: 'signed_out' as const,
      user: null,
      expiredEmail,
    }),
  },
});

export const { userKnown, accountClosed } = sessionSlice.actions;
