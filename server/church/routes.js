import {entitlementSchema} from '../../logic/api/billing.js';
import {
  administeredChurchSchema,
  churchParamsSchema,
  joinChurchSchema,
  myChurchesSchema,
} from '../../logic/api/church.js';
import {findEntitlement} from '../billing/entitlements.js';
import {ApiError} from '../errors.js';
import {createAttemptLimit, createGuessLimit} from '../http/rateLimits.js';
import {randomCode} from '../secrets.js';
import {findChurch, listAdministered, updateChurch} from './churches.js';
import {findMembership, joinChurch, leaveChurch} from './members.js';

export default async function churchRoutes(app) {
  const {db} = app;
  const limitGuesses = createGuessLimit(app, {
    max: 10,
    minutes: 15,
    keyGenerator: ({user}) => user.id,
  });

  app.get(
    '/church',
    {
      schema: {
        summary: "The user's church, and those that the user administers",
        response: {200: myChurchesSchema},
      },
    },
    async ({user}) => ({
      membership: (await findMembership(db, user.id)) ?? null,
      administered: await listAdministered(db, user.id),
    }),
  );

  app.post(
    '/church/join',
    {
      onRequest: createAttemptLimit(app),
      schema: {
        summary: "Takes a seat in a church's plan",
        body: joinChurchSchema,
        response: {200: entitlementSchema},
      },
    },
    async (request) => {
      const {user, body} = request;
      const church = await limitGuesses(request, () => findChurch(db, body));
      if (!church) {
        throw new ApiError(404, 'unknown_code', 'No church has this code');
      }
      await joinChurch(db, church.id, user.id, app.now());
      return findEntitlement(db, user.id, app.now());
    },
  );

  app.post(
    '/church/leave',
    {schema: {summary: 'Frees the seat', response: {200: entitlementSchema}}},
    async ({user}) => {
      await leaveChurch(db, user.id);
      return findEntitlement(db, user.id, app.now());
    },
  );

  app.post(
    '/church/:id/code',
    {
      schema: {
        summary: 'For an administrator: replaces the code, keeping the members',
        params: churchParamsSchema,
        response: {200: administeredChurchSchema},
      },
    },
    async ({user, params: {id}}) => {
      const administered = await listAdministered(db, user.id);
      if (!administered.some((church) => church.id === id)) {
        const message = "Only this church's administrator can change its code.";
        throw new ApiError(403, 'not_church_admin', message);
      }
      return updateChurch(db, id, {code: randomCode()});
    },
  );
}
