import {reportSchema} from '../../logic/api/ask.js';
import {noContentSchema} from '../../logic/api/common.js';
import {ApiError} from '../errors.js';
import {findSubject, saveReport} from './reports.js';

export default async function reportRoutes(app) {
  app.post(
    '/reports',
    {
      schema: {
        summary: "Reports one's own answer or created prayer to the operator",
        body: reportSchema,
        response: {204: noContentSchema},
      },
    },
    async ({user, body: {kind, id, reason}}, reply) => {
      const subject = {userId: user.id, kind, subjectId: id};
      if (!(await findSubject(app.db, subject))) {
        throw new ApiError(404, 'not_found', `You have no such ${kind}.`);
      }
      await saveReport(app.db, {
        ...subject,
        reason: reason || null,
        createdAt: app.now().toISOString(),
      });
      return reply.code(204).send();
    },
  );
}
