import {setPrayerFor} from '../../content/prayers/prayers.js';
import {noContentSchema} from '../../logic/api/common.js';
import {
  createdPrayerSchema,
  createPrayerSchema,
} from '../../logic/api/prayers.js';
import {CREATED_PRAYERS_A_DAY} from '../../logic/pray/rules.js';
import {showsDangerInThread} from '../ask/understandingThread.js';
import {emptyWriteAheadLog} from '../database/sqlite.js';
import {createModel} from '../model/model.js';
import {whileConnected} from '../model/whileConnected.js';
import {deletePrayers, savePrayer} from './createdPrayers.js';
import {modelPrayer} from './modelPrayer.js';

/** A server that has made all its calls for the day still has set prayers. */
function unlessSpent(error) {
  if (error.code !== 'model_spent') {
    throw error;
  }
  return null;
}

export default async function createdRoutes(app) {
  const {db, dailyCounts} = app;
  const model = createModel(app);

  /** The set prayer also stands in where the model declines to write one. */
  async function writeAndSave(request, inDanger, signal) {
    const {feeling, language} = request.body;
    const note = request.body.note ?? '';
    const {psalm, text: setText} = setPrayerFor(feeling, language);
    const written =
      model &&
      (await modelPrayer(
        model,
        {feeling, note, language, inDanger},
        request,
        signal,
      ).catch(unlessSpent));
    const prayer = {
      feeling,
      note,
      text: written ?? setText,
      source: written ? 'model' : 'library',
    };
    const id = await savePrayer(db, request.user.id, prayer, app.now());
    return {...prayer, id, psalm};
  }

  app.post(
    '/prayers/create',
    {
      config: {access: 'paid'},
      schema: {
        summary: `Writes a prayer, up to ${CREATED_PRAYERS_A_DAY} a day; a failure is not counted`,
        body: createPrayerSchema,
        response: {200: createdPrayerSchema},
      },
    },
    async (request, reply) => {
      const {body, timeZone, user} = request;
      const signal = whileConnected(reply);
      const care = await showsDangerInThread(app.content, body.note ?? '');
      const {refund, remaining} = await dailyCounts.reserve(
        {
          counter: 'createdPrayers',
          limit: CREATED_PRAYERS_A_DAY,
          userId: user.id,
          timeZone,
        },
        {care},
      );
      try {
        return {
          ...(await writeAndSave(request, care, signal)),
          care,
          remaining,
        };
      } catch (error) {
        await refund();
        if (signal.aborted) {
          // Nobody is left to hear of it, and it is no fault of the server's.
          return reply.hijack();
        }
        throw error;
      }
    },
  );

  app.delete(
    '/prayers/created',
    {
      schema: {
        summary: "Erases the user's created prayers and their notes",
        response: {204: noContentSchema},
      },
    },
    async ({user}, reply) => {
      if (await deletePrayers(db, user.id)) {
        await emptyWriteAheadLog(db);
      }
      return reply.code(204).send();
    },
  );
}
