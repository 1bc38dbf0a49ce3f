import {FREE_ASKS_A_DAY} from '../../logic/access/limits.js';
import {
  answerParamsSchema,
  askHistoryQuerySchema,
  askHistorySchema,
  askReplySchema,
  askRequestSchema,
  askStatusSchema,
} from '../../logic/api/ask.js';
import {noContentSchema} from '../../logic/api/common.js';
import {emptyWriteAheadLog} from '../database/sqlite.js';
import {createModel} from '../model/model.js';
import {whileConnected} from '../model/whileConnected.js';
import {deleteAnswer, listAnswers} from './answers.js';
import {askCounter, createAsking} from './asking.js';
import {warmThread} from './understandingThread.js';

export default async function askRoutes(app) {
  const model = createModel(app);
  const ask = createAsking(app, model);

  const closing = new AbortController();
  // Not awaited: the other topics' hooks would wait their turn behind it.
  app.addHook('onListen', async () => {
    warmThread(app.content, closing.signal).catch((error) =>
      app.log.error(error),
    );
  });
  app.addHook('onClose', async () => closing.abort());

  async function countOf(request) {
    if (!request.user) {
      return {limit: FREE_ASKS_A_DAY, remaining: FREE_ASKS_A_DAY};
    }
    const counter = await askCounter(request);
    const {remaining} = await app.dailyCounts.peek(counter);
    return {limit: counter.limit, remaining};
  }

  app.post(
    '/ask',
    {
      schema: {
        summary: 'Answers a question from Scripture; only an answer is counted',
        body: askRequestSchema,
        response: {200: askReplySchema},
      },
    },
    (request, reply) => ask(request, whileConnected(reply)),
  );

  app.get(
    '/ask/status',
    {
      config: {access: 'optional'},
      schema: {
        summary: 'The questions left today, and who would answer them',
        response: {200: askStatusSchema},
      },
    },
    async (request) => ({
      ...(await countOf(request)),
      source: model ? 'model' : 'library',
      providerName: model?.providerName ?? null,
    }),
  );

  app.get(
    '/ask/history',
    {
      schema: {
        summary: 'Earlier answers, newest first, fifty at a time',
        querystring: askHistoryQuerySchema,
        response: {200: askHistorySchema},
      },
    },
    ({user, query}) => listAnswers(app.db, user.id, query.before),
  );

  app.delete(
    '/ask/history/:id',
    {
      schema: {
        summary: 'Erases a question and its answer; safe to repeat',
        params: answerParamsSchema,
        response: {204: noContentSchema},
      },
    },
    async ({user, params}, reply) => {
      const wasThere = await deleteAnswer(app.db, user.id, params.id);
      if (wasThere && !app.settings.DATABASE_URL) {
        await emptyWriteAheadLog(app.db);
      }
      return reply.code(204).send();
    },
  );
}
