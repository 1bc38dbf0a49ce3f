import {randomUUID} from 'node:crypto';

import {emailSchema} from '../../logic/api/accounts.js';
import {OperatorError} from '../errors.js';
import {endOtherSessions} from './sessions.js';

export const findUser = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** The account that an operator's command names. */
export async function requireUser(db, typedEmail) {
  const {data: email} = emailSchema.safeParse(typedEmail);
  const user = email && (await findUser(db, email));
  if (!user) {
    throw new OperatorError(
      `No account has the address ${typedEmail}. Sign up in the app first.`,
    );
  }
  return user;
}

/** The new user, or undefined when the address already has an account. */
export const createUser = (db, {email, passwordHash}, now) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      passwordHash,
      createdAt: now.toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email'])
    .executeTakeFirst();

/**
 * Whether the password that was checked a moment ago is still the user's. It
 * locks the row, so a change can't slip in before `trx` ends.
 */
export async function holdPassword(trx, {id, passwordHash}) {
  const {numUpdatedRows} = await trx
    .updateTable('users')
    .set({passwordHash})
    .where((where) => where.and({id, passwordHash}))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Also ends every other way in: sessions, and a reset code not yet used. */
export async function replacePassword(trx, userId, passwordHash, keptSession) {
  await trx
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await endOtherSessions(trx, userId, keptSession);
}

/** Every table of a user's data cascades from this row. */
export const deleteUser = (db, userId) =>
  db.deleteFrom('users').where('id', '=', userId).execute();
