import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../../domain/api/auth';
import { addSlice, store } from './store';

/** `expired`: the server refused the token. The account's diary stays open, and syncs after the next sign-in. */
export type SessionState = (
  { status: 'signedOut'; account: null } | { status: 'signedIn' | 'expired'; account: Account }
) & {
  /** The refusal came since launch, so the user has yet to hear of it. */
  justRefused?: boolean;
};

const slice = createSlice({
  name: 'session',
  initialState: { status: 'signedOut', account: null } as SessionState,
  reducers: { changed: (_, { payload }: PayloadAction<SessionState>) => payload },
});

export const { useValue: useSession, get: sessionState } = addSlice(slice);

export const showSession = (state: SessionState) => void store.dispatch(slice.actions.changed(state));
