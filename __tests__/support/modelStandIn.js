import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';

const CANNED = {
  answer:
    'This is a canned answer from the stand-in, not from a language model. Jesus calls himself the good shepherd (John 10:11).',
  references: ['John 10:11'],
  traditionsNote:
    'This is a canned note. Catholic, Orthodox and Protestant Christians differ on how the shepherd leads his church today.',
};

const CANNED_PRAYER = {
  text: 'Lord, this is a canned prayer from the stand-in, not from a language model. Amen.',
};

const MODES = {
  answer: ({response_format: format}) => {
    const fields = Object.keys(
      format?.json_schema?.schema.properties ?? CANNED,
    );
    return fields.includes('answer')
      ? CANNED
      : Object.fromEntries(fields.map((field) => [field, CANNED_PRAYER.text]));
  },
  none: () => ({answer: null, references: [], traditionsNote: null}),
  429: () => 429,
  timeout: () => new Promise(() => {}),
};

/** A question with `[none]`, `[429]` or `[timeout]` in it picks that mode. */
function cannedReply(request, mode) {
  const asked = JSON.stringify(request.messages.slice(1));
  const named = Object.keys(MODES).find((name) => asked.includes(`[${name}]`));
  return MODES[named ?? mode](request);
}

function completionOf(reply, model) {
  const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
  return {
    id: 'chatcmpl-stand-in',
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model,
    choices: [
      {index: 0, message: {role: 'assistant', content}, finish_reason: 'stop'},
    ],
  };
}

/**
 * An OpenAI-compatible chat endpoint on loopback. `env` points a server at it,
 * `requests` holds each `{headers, body}`, and `setMode` takes `answer`, `none`,
 * `429` or `timeout`. `replyWith(...replies)` scripts the next calls, the last
 * one repeating: a number is an HTTP error, a string the raw message, an object
 * its JSON, and a function gives or resolves one of these.
 */
export async function startModelStandIn({port = 0, mode = 'answer'} = {}) {
  const requests = [];
  let script = [(body) => cannedReply(body, mode)];

  async function respond(request) {
    if (!request.url.endsWith('/chat/completions')) {
      return 404;
    }
    const body = await json(request);
    requests.push({headers: request.headers, body});
    const next = script.length > 1 ? script.shift() : script[0];
    const reply = typeof next === 'function' ? await next(body) : next;
    return typeof reply === 'number' ? reply : completionOf(reply, body.model);
  }

  const server = createServer(async (request, response) => {
    const reply = await respond(request).catch(() => 400);
    const status = typeof reply === 'number' ? reply : 200;
    const error = {code: status, message: 'Refused by the stand-in'};
    response.writeHead(status, {'content-type': 'application/json'});
    response.end(JSON.stringify(status === 200 ? reply : {error}));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    env: {
      AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      AI_MODEL: 'stand-in',
      AI_PROVIDER_NAME: 'Stand-in',
    },
    requests,
    setMode(name) {
      script = [(body) => cannedReply(body, name)];
    },
    replyWith(...replies) {
      script = replies;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [mode = 'answer', port = 8089] = process.argv.slice(2);
  if (!Object.hasOwn(MODES, mode)) {
    console.error(`The mode is one of: ${Object.keys(MODES).join(', ')}.`);
    process.exit(1);
  }
  const {env} = await startModelStandIn({port: Number(port), mode});
  const settings = Object.entries(env).map((pair) => pair.join('='));
  console.log(`The stand-in is listening. Start the server with:
${settings.join(' ')} npm start
Put [none], [429] or [timeout] in a question to get that in place of an answer.`);
}
