import {createHash, randomUUID} from 'node:crypto';

import {FREE_ASKS_A_DAY, PAID_ASKS_A_DAY} from '../../logic/access/limits.js';
import {findAnswer, saveAnswer} from './answers.js';
import {composeAnswer} from './compose.js';
import {showsDangerInThread} from './understandingThread.js';

/** The daily count of the request's user. */
export const askCounter = async (request) => ({
  counter: 'ask',
  limit: (await request.isPaid()) ? PAID_ASKS_A_DAY : FREE_ASKS_A_DAY,
  userId: request.user.id,
  timeZone: request.timeZone,
});

/** The question is part of the key, so an old id buys no new answer. */
const requestKeyOf = ({user, body: {requestId, question}}) =>
  createHash('sha256')
    .update(JSON.stringify([user.id, requestId ?? randomUUID(), question]))
    .digest('base64url');

/**
 * Gives `ask(request, signal)`, which counts, answers and saves a question.
 * The count is given back unless an answer is saved for a client that still waits.
 */
export function createAsking(app, model) {
  const {db, dailyCounts} = app;
  const underway = new Map();

  async function answerAndSave(request, requestKey, {care, signal}) {
    const asking = {...request.body, model, asker: request, care, signal};
    const content = await composeAnswer(app, asking);
    if (!content || signal.aborted) {
      return null;
    }
    const userId = request.user.id;
    return saveAnswer(db, {userId, requestKey, content}, app.now());
  }

  async function answerOnce(request, requestKey, signal) {
    const counter = await askCounter(request);
    const care = await showsDangerInThread(app.content, request.body.question);
    let answer = await findAnswer(db, request.user.id, {requestKey});
    if (!answer) {
      const key = requestKey;
      const {refund} = await dailyCounts.reserve({...counter, key}, {care});
      try {
        answer = await answerAndSave(request, requestKey, {care, signal});
      } catch (error) {
        // Nobody is left to hear of it, and it is no fault of the server's.
        if (!signal.aborted) {
          throw error;
        }
      } finally {
        if (!answer) {
          await refund();
        }
      }
    }
    const {remaining} = await dailyCounts.peek(counter);
    return {answer: null, care, ...answer, remaining};
  }

  /** A retry waits for the attempt before it, then finds its answer or starts anew. */
  return async function ask(request, signal) {
    const key = requestKeyOf(request);
    const run = () => answerOnce(request, key, signal);
    const turn = underway.get(key)?.then(run, run) ?? run();
    underway.set(key, turn);
    try {
      return await turn;
    } finally {
      if (underway.get(key) === turn) {
        underway.delete(key);
      }
    }
  };
}
