import moment from 'moment';

import {
  entitlementSchema,
  productsSchema,
  purchaseSchema,
} from '../../logic/api/billing.js';
import {ApiError} from '../errors.js';
import {billingMode} from './billingMode.js';
import {findEntitlement, subscribeUntil} from './entitlements.js';

const PERIODS = {weekly: 'week', monthly: 'month', yearly: 'year'};

export default async function billingRoutes(app) {
  const {db, settings} = app;

  app.get(
    '/billing/products',
    {
      config: {access: 'public'},
      schema: {
        summary: 'The subscriptions, and whether they can be had here',
        response: {200: productsSchema},
      },
    },
    async (request) => ({
      billing: billingMode(settings, request),
      products: Object.keys(PERIODS).map((id) => ({id})),
    }),
  );

  app.post(
    '/billing/purchase',
    {
      schema: {
        summary: 'Grants a subscription from now, where billing is `local`',
        body: purchaseSchema,
        response: {200: entitlementSchema},
      },
    },
    async (request) => {
      if (billingMode(settings, request) === 'off') {
        const message = "Subscriptions can't be bought on this server.";
        throw new ApiError(403, 'billing_off', message);
      }
      const {user, body} = request;
      const end = moment.utc(app.now()).add(1, PERIODS[body.productId]);
      await subscribeUntil(db, user.id, end.toISOString());
      return findEntitlement(db, user.id, app.now());
    },
  );

  app.get(
    '/entitlement',
    {
      schema: {
        summary: 'What gives the user the paid tier, and until when',
        response: {200: entitlementSchema},
      },
    },
    ({user}) => findEntitlement(db, user.id, app.now()),
  );
}
