import {
  confirmResetSchema,
  requestResetSchema,
  sessionSchema,
} from '../../logic/api/accounts.js';
import {noContentSchema} from '../../logic/api/common.js';
import {ApiError} from '../errors.js';
import {refuseCommonPassword} from './passwords.js';
import {findResetCode, issueResetCode, spendResetCode} from './resetCodes.js';
import {MAILED_CODE_MINUTES, mailResetCode} from './resetMail.js';
import {startSession} from './sessions.js';
import {findUser, replacePassword} from './users.js';

const MAILS_A_DAY = 5;

const wrongCode = () =>
  new ApiError(400, 'wrong_code', 'This code is wrong or has expired.', {
    field: 'code',
  });

export default async function resetRoutes(app, {limitGuesses}) {
  const {db, dailyCounts, passwords, settings} = app;
  const attempt = {config: {access: 'public'}, onRequest: app.limitAttempts};

  async function mailCode({id: userId, email}, language) {
    const counter = {counter: 'resetMails', limit: MAILS_A_DAY, userId};
    const reservation = await dailyCounts.tryReserve(counter);
    if (!reservation) {
      const message = `At most ${MAILS_A_DAY} codes are mailed a day. Use the last one, or try tomorrow.`;
      throw new ApiError(429, 'too_many_attempts', message);
    }
    const now = app.now();
    const code = await issueResetCode(db, userId, now, MAILED_CODE_MINUTES);
    try {
      await mailResetCode(settings, {email, language, code});
    } catch (error) {
      await reservation.refund();
      throw error;
    }
  }

  app.post(
    '/auth/reset/request',
    {
      ...attempt,
      schema: {
        summary: 'Mails a reset code, if the address has an account',
        body: requestResetSchema,
        response: {204: noContentSchema},
      },
    },
    async ({body: {email, language}}, reply) => {
      if (!settings.SMTP_URL) {
        throw new ApiError(
          409,
          'mail_not_configured',
          "This server doesn't send mail. Ask its operator for a reset code.",
        );
      }
      const user = await findUser(db, email);
      if (user) {
        await mailCode(user, language);
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      ...attempt,
      schema: {
        summary: 'Sets a new password, ends every session and starts one',
        body: confirmResetSchema,
        response: {200: sessionSchema},
      },
    },
    async (request) => {
      const {email, code, password} = request.body;
      await refuseCommonPassword(password);
      const user = await findUser(db, email);
      const claim = {userId: user?.id, code};
      const check = () => user && findResetCode(db, claim, app.now());
      if (!(await limitGuesses(request, check))) {
        throw wrongCode();
      }
      const passwordHash = await passwords.hash(password);
      return db.transaction().execute(async (trx) => {
        if (!(await spendResetCode(trx, claim, app.now()))) {
          throw wrongCode();
        }
        await replacePassword(trx, user.id, passwordHash);
        return startSession(trx, user, app.now());
      });
    },
  );
}
