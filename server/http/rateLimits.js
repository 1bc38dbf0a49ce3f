import rateLimit from '@fastify/rate-limit';

import {ApiError} from '../errors.js';

const MINUTE_MS = 60_000;
const REMEMBERED_KEYS = 50_000;

const slowDown = (code, retryAfterSeconds) =>
  new ApiError(
    429,
    code,
    `Too many tries. Wait ${retryAfterSeconds} seconds and try again.`,
    {retryAfterSeconds},
  );

function createLimit(app, code, {minutes = 1, ...options}) {
  const count = app.createRateLimit({
    timeWindow: minutes * MINUTE_MS,
    cache: REMEMBERED_KEYS,
    ...options,
  });
  return async (request, {increment = true} = {}) => {
    const {isExceeded, ttlInSeconds} = await count(request, {increment});
    if (isExceeded) {
      throw slowDown(code, ttlInSeconds);
    }
  };
}

/**
 * Limits wrong guesses at a secret. The function that it returns runs `guess`,
 * counts a falsy result as wrong, and passes the result on.
 */
export function createGuessLimit(app, options) {
  const limit = createLimit(app, 'too_many_attempts', options);
  return async (request, guess) => {
    await limit(request, {increment: false});
    const result = await guess();
    // Checked again, so that guesses sent all at once learn nothing more.
    await limit(request, {increment: !result});
    return result;
  };
}

/** An `onRequest` hook that allows an address AUTH_ATTEMPTS_PER_MINUTE. */
export function createAttemptLimit(app) {
  const max = app.settings.AUTH_ATTEMPTS_PER_MINUTE;
  const limit = createLimit(app, 'too_many_attempts', {max});
  return async (request) => limit(request);
}

/** Limits every request. A route can add its own `config.rateLimit`. */
export async function limitRates(app) {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (request, {ttl}) =>
      slowDown('rate_limited', Math.ceil(ttl / 1000)),
  });
  const max = app.settings.REQUESTS_PER_MINUTE;
  const limit = createLimit(app, 'rate_limited', {max});
  app.addHook('onRequest', async (request) => limit(request));
}
