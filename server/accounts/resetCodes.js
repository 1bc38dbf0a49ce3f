import {hashSecret, randomCode} from '../secrets.js';

/** A code that works once within `minutes`, in place of any earlier one. */
export async function issueResetCode(db, userId, now, minutes) {
  const code = randomCode();
  const stored = {
    codeHash: hashSecret(code),
    expiresAt: new Date(now.getTime() + minutes * 60_000).toISOString(),
  };
  await db
    .insertInto('resetCodes')
    .values({userId, ...stored})
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
    .execute();
  return code;
}

const matching = (query, {userId, code}, now) =>
  query
    .where('userId', '=', userId)
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>', now.toISOString());

export const findResetCode = (db, claim, now) =>
  matching(db.selectFrom('resetCodes'), claim, now)
    .select('userId')
    .executeTakeFirst();

/** Undefined when the code has been used or replaced in the meantime. */
export const spendResetCode = (db, claim, now) =>
  matching(db.deleteFrom('resetCodes'), claim, now)
    .returning('userId')
    .executeTakeFirst();
