import {z} from 'zod';

import {stillBuilding} from './builtContent.js';

const healthSchema = z.object({
  status: z.literal('ok'),
  missing: z.array(z.string()),
});

export default async function contentRoutes(app) {
  app.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Answers 200 once all content that can be had is built',
        response: {200: healthSchema},
      },
    },
    async (request, reply) => {
      if (app.content.building) {
        throw stillBuilding();
      }
      reply.header('cache-control', 'no-store');
      return {status: 'ok', missing: app.content.missing};
    },
  );
}
