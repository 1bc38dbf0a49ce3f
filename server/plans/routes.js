import {plansIn} from '../../content/plans/plans.js';
import {languageQuerySchema} from '../../logic/api/common.js';
import {
  planListSchema,
  planParamsSchema,
  planSchema,
} from '../../logic/api/plans.js';
import {ApiError} from '../errors.js';

export default async function planRoutes(app) {
  app.get(
    '/plans',
    {
      config: {access: 'public'},
      schema: {
        summary: 'The seven-day plans, without their days',
        querystring: languageQuerySchema,
        response: {200: planListSchema},
      },
    },
    async ({query}) => plansIn(query.language),
  );

  app.get(
    '/plans/:id',
    {
      config: {access: 'optional'},
      schema: {
        summary: 'A whole plan; one that is not `freeTier` needs the paid tier',
        params: planParamsSchema,
        querystring: languageQuerySchema,
        response: {200: planSchema},
      },
    },
    async (request) => {
      const {params, query} = request;
      const plan = plansIn(query.language).find(({id}) => id === params.id);
      if (!plan) {
        throw new ApiError(404, 'not_found', 'There is no such plan.');
      }
      if (!plan.freeTier) {
        await request.requirePaid();
      }
      return plan;
    },
  );
}
