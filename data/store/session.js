import {createAction, createSlice} from '@reduxjs/toolkit';
import {call, put, select, takeLatest} from 'redux-saga/effects';
import {z} from 'zod';

import {NO_ENTITLEMENT, isEntitled} from '../../logic/access/entitlement';
import {userSchema} from '../../logic/api/accounts';
import {entitlementSchema} from '../../logic/api/billing';
import {postSignOut} from '../api/accounts';
import Billing from '../api/Billing';
import {setApiSession, tokenHeaders} from '../api/client';
import {postSync} from '../api/sync';
import {replica} from '../database/replica';
import {forgetToken, readToken, storeToken} from '../device/keychain';
import {foregrounded, reconnected} from './appStatus';

/** The device is no longer this user's: each topic drops what was theirs. */
export const userLeft = createAction('session/userLeft');

// After a 401, `user` stays: the unsent edits on the device are still theirs.
const initialState = {user: null, signedIn: false, entitlement: NO_ENTITLEMENT};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state, {payload: user}) {
      state.user = user;
      state.signedIn = true;
    },
    sessionExpired(state) {
      state.signedIn = false;
    },
    entitlementLoaded(state, {payload}) {
      state.entitlement = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(userLeft, () => initialState),
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.signedIn,
    selectIsExpired: (state) => state.user !== null && !state.signedIn,
    selectEntitlement: (state) => state.entitlement,
    selectIsPaid: ({entitlement}) => isEntitled(entitlement, new Date()),
  },
});

const {sessionExpired} = slice.actions;
export const {sessionOpened, entitlementLoaded} = slice.actions;
export const {
  selectUser,
  selectIsSignedIn,
  selectIsExpired,
  selectEntitlement,
  selectIsPaid,
} = slice.selectors;

const holdToken = (dispatch, token) =>
  setApiSession({
    token,
    onRefused: () => {
      setApiSession(null);
      dispatch(sessionExpired());
    },
  });

const forgetRecords = () =>
  replica.forget().catch((error) => {
    // A browser without storage has nothing to clear.
    if (error.code !== 'storage_unavailable') {
      throw error;
    }
  });

/** Takes the server's reply to a sign-in or a sign-up. */
export const openSession =
  ({token, user}) =>
  async (dispatch, getState) => {
    const previous = selectUser(getState());
    await storeToken(token);
    // If this fails nothing is open, so nothing of the last user's can be read.
    await replica.open(user.id, {isSignIn: true}).catch(() => {});
    if (previous && previous.id !== user.id) {
      dispatch(userLeft());
    }
    holdToken(dispatch, token);
    dispatch(sessionOpened(user));
  };

/**
 * For an account that was made again, after a deletion or a server's restore.
 * What the device has of the earlier one joins it if `keep`, and is erased.
 */
export const openRemadeAccount = (session, keep) => async (dispatch) => {
  if (keep) {
    await replica.handOver(session.user.id, (data) =>
      postSync(data, tokenHeaders(session.token)),
    );
  }
  await forgetRecords();
  await dispatch(openSession(session));
};

/** Ends the session and clears the device, unsynced edits included. */
export const signOut = () => async (dispatch) => {
  // Not awaited: the device forgets the token even if the server never answers.
  postSignOut().catch(() => {});
  setApiSession(null);
  await forgetToken();
  await forgetRecords().finally(() => dispatch(userLeft()));
};

async function prepare({dispatch, getState}) {
  setApiSession(null);
  if (selectIsSignedIn(getState())) {
    const token = await readToken().catch(() => null);
    if (token) {
      holdToken(dispatch, token);
    } else {
      dispatch(sessionExpired());
    }
  }
}

function* refreshEntitlement() {
  if (yield select(selectIsSignedIn)) {
    try {
      yield put(entitlementLoaded(yield call(Billing.getEntitlement)));
    } catch {
      // The remembered one holds until it ends.
    }
  }
}

function* saga() {
  yield takeLatest(
    [sessionOpened, userLeft, foregrounded, reconnected],
    refreshEntitlement,
  );
  yield call(refreshEntitlement);
}

const stored = z.object({
  user: userSchema,
  signedIn: z.boolean(),
  entitlement: entitlementSchema,
});

export default {slice, saga, stored, prepare};
