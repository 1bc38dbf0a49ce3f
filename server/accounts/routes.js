import {normalizeIP} from '@fastify/rate-limit';

import {createAttemptLimit, createGuessLimit} from '../http/rateLimits.js';
import accountRoutes from './accountRoutes.js';
import resetRoutes from './resetRoutes.js';
import signInRoutes from './signInRoutes.js';

const emailOf = (request) => request.user?.email ?? request.body.email;

/**
 * The tight limit is per network address, so that a stranger can't cheaply
 * lock a reader out; the loose one holds against many addresses.
 */
function createAccountGuessLimit(app) {
  const fromOneAddress = createGuessLimit(app, {
    max: 10,
    minutes: 5,
    keyGenerator: (request) => `${emailOf(request)} ${normalizeIP(request.ip)}`,
  });
  const fromAnywhere = createGuessLimit(app, {
    max: 100,
    minutes: 30,
    keyGenerator: emailOf,
  });
  return (request, guess) =>
    fromAnywhere(request, () => fromOneAddress(request, guess));
}

export default async function routes(app) {
  app.decorate('limitAttempts', createAttemptLimit(app));
  const limitPasswordGuesses = createAccountGuessLimit(app);
  app.register(signInRoutes, {limitGuesses: limitPasswordGuesses});
  app.register(accountRoutes, {limitGuesses: limitPasswordGuesses});
  // Counted apart: wrong passwords are what lead a reader to a reset.
  app.register(resetRoutes, {limitGuesses: createAccountGuessLimit(app)});
}
