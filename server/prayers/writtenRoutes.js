import {writtenPrayersIn} from '../../content/prayers/prayers.js';
import {FREE_PRAYER_OPENS_A_DAY} from '../../logic/access/limits.js';
import {languageQuerySchema} from '../../logic/api/common.js';
import {
  openedPrayersSchema,
  prayerListSchema,
  prayerParamsSchema,
  writtenPrayerSchema,
} from '../../logic/api/prayers.js';
import {ApiError} from '../errors.js';

const opensOf = ({user, timeZone}) => ({
  counter: 'writtenPrayers',
  limit: FREE_PRAYER_OPENS_A_DAY,
  userId: user.id,
  timeZone,
});

export default async function writtenRoutes(app) {
  app.get(
    '/prayers',
    {
      config: {access: 'public'},
      schema: {
        summary: 'The written prayers, without their text',
        querystring: languageQuerySchema,
        response: {200: prayerListSchema},
      },
    },
    async ({query}) => writtenPrayersIn(query.language),
  );

  app.get(
    '/prayers/opened',
    {
      schema: {
        summary: "The written prayers counted among today's free ones",
        response: {200: openedPrayersSchema},
      },
    },
    async (request) => ({
      opened: (await app.dailyCounts.peek(opensOf(request))).keys,
    }),
  );

  app.get(
    '/prayers/:id',
    {
      config: {access: 'optional'},
      schema: {
        summary: 'A written prayer, counted once a day for a free account',
        params: prayerParamsSchema,
        querystring: languageQuerySchema,
        response: {200: writtenPrayerSchema},
      },
    },
    async (request) => {
      const {params, query, user} = request;
      const prayer = writtenPrayersIn(query.language).find(
        ({id}) => id === params.id,
      );
      if (!prayer) {
        throw new ApiError(404, 'not_found', 'There is no such prayer.');
      }
      if (!prayer.freeTier) {
        await request.requirePaid();
      } else if (user && !(await request.isPaid())) {
        await app.dailyCounts.reserve({...opensOf(request), key: prayer.id});
      }
      return prayer;
    },
  );
}
