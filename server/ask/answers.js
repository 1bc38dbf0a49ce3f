import {randomUUID} from 'node:crypto';

const PAGE_SIZE = 50;

const answerOf = ({id, createdAt, content}) => ({
  id,
  createdAt,
  ...JSON.parse(content),
});

const ownedBy = (db, userId) =>
  db
    .selectFrom('askAnswers')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

/** The user's answer with this `id` or `requestKey`, or null. */
export async function findAnswer(db, userId, key) {
  const row = await ownedBy(db, userId)
    .where((where) => where.and(key))
    .executeTakeFirst();
  return row ? answerOf(row) : null;
}

/** Where another server has answered the same request, that answer stands. */
export async function saveAnswer(db, {userId, requestKey, content}, now) {
  await db
    .insertInto('askAnswers')
    .values({
      id: randomUUID(),
      userId,
      requestKey,
      createdAt: now.toISOString(),
      content: JSON.stringify(content),
    })
    .onConflict((conflict) => conflict.column('requestKey').doNothing())
    .execute();
  return findAnswer(db, userId, {requestKey});
}

export async function listAnswers(db, userId, before) {
  const [createdAt, id = ''] = before?.split('_') ?? [];
  const rows = await ownedBy(db, userId)
    .$if(before !== undefined, (query) =>
      query.where(({eb, refTuple, tuple}) =>
        eb(refTuple('createdAt', 'id'), '<', tuple(createdAt, id)),
      ),
    )
    .limit(PAGE_SIZE + 1)
    .execute();
  const answers = rows.slice(0, PAGE_SIZE).map(answerOf);
  const last = rows.length > PAGE_SIZE && answers.at(-1);
  return {answers, next: last ? `${last.createdAt}_${last.id}` : null};
}

export const allAnswers = async (db, userId) =>
  (await ownedBy(db, userId).execute()).map(answerOf);

/** Resolves whether there was such an answer. */
export async function deleteAnswer(db, userId, id) {
  const {numDeletedRows} = await db
    .deleteFrom('askAnswers')
    .where((where) => where.and({userId, id}))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
