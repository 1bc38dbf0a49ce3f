import {needsContent} from './builtContent.js';
import {startModelStandIn} from './modelStandIn.js';
import {serverFor} from './testServer.js';

export const needsAsk = (...ids) =>
  needsContent(
    'ask/index.db',
    ...['bsb', ...ids].map((id) => `bibles/${id}.db`),
  );

export const SHEPHERD = 'Who is the good shepherd?';

/** A server and a signed-in reader; `withModel` adds the stand-in as `model`. */
export async function askServer(t, {withModel, paid, env, now} = {}) {
  const model = withModel ? await startModelStandIn() : null;
  t.after(() => model?.close());
  const server = await serverFor(t, {now, env: {...model?.env, ...env}});
  const reader = await server.signUp({paid});
  return {
    server,
    reader,
    model,
    ask: (question, fields, headers) =>
      reader.post('/ask', {question, language: 'en', ...fields}, headers),
    remaining: async () => (await reader.get('/ask/status')).body.remaining,
  };
}
