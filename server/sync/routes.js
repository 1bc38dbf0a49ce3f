import {randomBytes} from 'node:crypto';

import {syncReplySchema, syncRequestSchema} from '../../logic/api/sync.js';
import {
  MAX_BATCH_BYTES,
  lastOfEach,
  toLists,
} from '../../logic/sync/collections.js';
import {emptyWriteAheadLog} from '../database/sqlite.js';
import {ApiError} from '../errors.js';
import {checkRecords} from './checkRecords.js';
import {pullPage} from './pull.js';
import {pushRecords} from './push.js';
import {lastKnownCursor} from './spans.js';

export default async function syncRoutes(app) {
  const {db} = app;
  const run = randomBytes(6).toString('base64url');

  app.post(
    '/sync',
    {
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Pushes edits, and pulls what changed after the cursor',
        body: syncRequestSchema,
        response: {200: syncReplySchema},
      },
    },
    async ({user, body}) => {
      if ((body.expectedUserId ?? user.id) !== user.id) {
        const message = 'These edits were made by another user.';
        throw new ApiError(409, 'wrong_account', message);
      }
      const sent = Number(body.cursor ?? 0);
      const cursor = await lastKnownCursor(db, user.id, sent);
      const now = app.now().getTime();
      const {pushes, refused} = checkRecords(body, now);
      const outcomes = await pushRecords(db, user.id, pushes, {
        cursor,
        now,
        run,
      });
      const all = (field) => outcomes.flatMap((each) => each[field] || []);
      if (all('erasedText').length > 0) {
        await emptyWriteAheadLog(db);
      }
      const page = await pullPage(db, user.id, cursor);
      return {
        cursor: String(page.cursor),
        more: page.more,
        ...(cursor !== sent && {resend: true}),
        // A device passes over records that it has edits of, so it may lack
        // the outcome of a push whose first reply it never got.
        ...toLists(lastOfEach([...all('repeated'), ...page.changes])),
        refused: [...refused, ...all('refused')],
      };
    },
  );
}
