import axios from 'axios';
import {getTimeZone} from 'react-native-localize';

import {AppError} from '../../logic/AppError';
import {serverAddress} from '../device/serverAddress';

const TIMEOUT_MS = 20_000;
const GATEWAY_FAILURES = [502, 503, 504];

const client = axios.create({timeout: TIMEOUT_MS});

let session = null;

/** `{token, onRefused}` while signed in, else null. Held in memory only. */
export function setApiSession(next) {
  session = next;
}

export const tokenHeaders = (token) => ({Authorization: `Bearer ${token}`});

export const sessionHeaders = () =>
  session ? tokenHeaders(session.token) : {};

client.interceptors.request.use((config) => {
  config.baseURL = serverAddress;
  // A request that brings its own token keeps it.
  config.headers.set(sessionHeaders(), false).set('X-Time-Zone', getTimeZone());
  return config;
});

client.interceptors.response.use(undefined, (error) => {
  if (axios.isCancel(error)) {
    throw new AppError('cancelled');
  }
  if (!error.response) {
    throw new AppError('offline');
  }
  const {status, data, config} = error.response;
  // A late 401 for an earlier token must not end the present session.
  const sentToken = config.headers.get('Authorization');
  if (
    status === 401 &&
    data?.code !== 'wrong_credentials' &&
    session &&
    sentToken === sessionHeaders().Authorization
  ) {
    session.onRefused();
  }
  const code =
    data?.code ?? (GATEWAY_FAILURES.includes(status) ? 'offline' : 'unknown');
  throw new AppError(code, {status, reply: data});
});

/** Sends an axios request and gives its reply, checked by the zod `schema`. */
export async function request(config, schema) {
  const {data} = await client.request(config);
  if (!schema) {
    return undefined;
  }
  const reply = schema.safeParse(data);
  if (!reply.success) {
    throw new AppError('bad_reply');
  }
  return reply.data;
}
