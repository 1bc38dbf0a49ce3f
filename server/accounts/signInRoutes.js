import {
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '../../logic/api/accounts.js';
import {noContentSchema} from '../../logic/api/common.js';
import {ApiError} from '../errors.js';
import {refuseCommonPassword} from './passwords.js';
import {endSession, startSession} from './sessions.js';
import {createUser, findUser, holdPassword} from './users.js';

const wrongCredentials = () =>
  new ApiError(
    401,
    'wrong_credentials',
    "The e-mail address or the password isn't right.",
  );

export default async function signInRoutes(app, {limitGuesses}) {
  const {db, passwords} = app;
  const attempt = (summary, body) => ({
    config: {access: 'public'},
    onRequest: app.limitAttempts,
    schema: {summary, body, response: {200: sessionSchema}},
  });

  app.post(
    '/auth/sign-up',
    attempt('Creates an account and signs in', signUpSchema),
    async ({body: {email, password}}) => {
      await refuseCommonPassword(password);
      const passwordHash = await passwords.hash(password);
      return db.transaction().execute(async (trx) => {
        const user = await createUser(trx, {email, passwordHash}, app.now());
        if (!user) {
          throw new ApiError(
            409,
            'email_taken',
            'This address already has an account. Sign in instead.',
            {field: 'email'},
          );
        }
        return startSession(trx, user, app.now());
      });
    },
  );

  app.post(
    '/auth/sign-in',
    attempt('Starts a session', signInSchema),
    async (request) => {
      const {email, password} = request.body;
      const user = await findUser(db, email);
      const verify = () => passwords.verify(password, user?.passwordHash);
      if (!(await limitGuesses(request, verify))) {
        throw wrongCredentials();
      }
      return db.transaction().execute(async (trx) => {
        if (!(await holdPassword(trx, user))) {
          throw wrongCredentials();
        }
        return startSession(trx, user, app.now());
      });
    },
  );

  app.post(
    '/auth/sign-out',
    {schema: {summary: 'Ends this session', response: {204: noContentSchema}}},
    async (request, reply) => {
      await endSession(db, request.tokenHash);
      return reply.code(204).send();
    },
  );
}
