import {
  accountExportSchema,
  changePasswordSchema,
  deleteAccountSchema,
  userSchema,
} from '../../logic/api/accounts.js';
import {noContentSchema} from '../../logic/api/common.js';
import {emptyWriteAheadLog} from '../database/sqlite.js';
import {ApiError} from '../errors.js';
import {loadFromTopics} from '../topics.js';
import {refuseCommonPassword} from './passwords.js';
import {deleteUser, findUser, holdPassword, replacePassword} from './users.js';

// Not a 401, which would tell the app that the session has ended.
const wrongPassword = (field) =>
  new ApiError(403, 'wrong_password', "The password isn't right.", {field});

export default async function accountRoutes(app, {limitGuesses}) {
  const {db, passwords} = app;
  const exporters = await loadFromTopics('userData.js');
  const guarded = (summary, body) => ({
    onRequest: app.limitAttempts,
    schema: {summary, body, response: {204: noContentSchema}},
  });

  async function confirmPassword(request, field) {
    const user = await findUser(db, request.user.email);
    const verify = () =>
      passwords.verify(request.body[field], user?.passwordHash);
    if (!(await limitGuesses(request, verify))) {
      throw wrongPassword(field);
    }
    return user;
  }

  app.get(
    '/account',
    {schema: {summary: 'Who is signed in', response: {200: userSchema}}},
    async ({user}) => user,
  );

  app.post(
    '/account/password',
    guarded(
      'Changes the password and ends the other sessions',
      changePasswordSchema,
    ),
    async (request, reply) => {
      const {newPassword} = request.body;
      await refuseCommonPassword(newPassword, 'newPassword');
      const user = await confirmPassword(request, 'currentPassword');
      const passwordHash = await passwords.hash(newPassword);
      await db.transaction().execute(async (trx) => {
        if (!(await holdPassword(trx, user))) {
          throw wrongPassword('currentPassword');
        }
        await replacePassword(trx, user.id, passwordHash, request.tokenHash);
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/account/export',
    {
      onRequest: app.limitAttempts,
      schema: {
        summary: 'Everything that the server holds about the user',
        response: {200: accountExportSchema},
      },
    },
    async ({user}) =>
      Object.assign(
        {exportedAt: app.now().toISOString()},
        ...(await Promise.all(exporters.map((read) => read(db, user.id)))),
      ),
  );

  app.delete(
    '/account',
    guarded(
      'Deletes the account and all its data at once',
      deleteAccountSchema,
    ),
    async (request, reply) => {
      const user = await confirmPassword(request, 'password');
      await deleteUser(db, user.id);
      await emptyWriteAheadLog(db);
      return reply.code(204).send();
    },
  );
}
