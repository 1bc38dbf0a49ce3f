import {accountExportSchema, sessionSchema} from '../../logic/api/accounts';
import {request, sessionHeaders, setApiSession} from './client';

// A heavy user's export is several megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

const post = (url, data, schema) =>
  request({method: 'post', url, data}, schema);

export const postSignUp = (form) => post('/auth/sign-up', form, sessionSchema);

export const postSignIn = (form) => post('/auth/sign-in', form, sessionSchema);

/** Takes the token now, so the caller may drop the session without waiting. */
export const postSignOut = () =>
  request({
    method: 'post',
    url: '/auth/sign-out',
    data: {},
    headers: sessionHeaders(),
  });

export const postNewPassword = (form) => post('/account/password', form);

export const postResetRequest = (form) => post('/auth/reset/request', form);

export const postResetCode = (form) =>
  post('/auth/reset/confirm', form, sessionSchema);

export const getAccountExport = () =>
  request(
    {url: '/account/export', timeout: EXPORT_TIMEOUT_MS},
    accountExportSchema,
  );

export async function deleteAccount(form) {
  await request({method: 'delete', url: '/account', data: form});
  // The token died with the account: its next 401 must not open sign-in.
  setApiSession(null);
}
