import OpenAI from 'openai';
import {z} from 'zod';

import {ApiError} from '../errors.js';
import {readReply} from './readReply.js';

const MAX_TOKENS = 1500;
const MAX_ECHO_LENGTH = 4000;
const UNREADABLE =
  'That was not one complete JSON object of the required shape. Reply again, more briefly, with the JSON object alone.';

const failure = (status, code, message, cause) =>
  Object.assign(new ApiError(status, code, message), {cause});

function explain(error, deadline) {
  if (deadline.aborted) {
    return failure(504, 'model_timeout', 'The language model took too long.');
  }
  return error.status === 429
    ? failure(503, 'model_busy', 'The language model is busy.', error)
    : failure(502, 'model_failed', 'The language model failed.', error);
}

/** Every option is given, so that no OPENAI_* variable reaches this endpoint. */
const openClient = ({AI_BASE_URL, AI_API_KEY}) =>
  new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: AI_API_KEY ?? 'unused',
    defaultHeaders: AI_API_KEY ? {} : {Authorization: null},
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

function responseFormat(name, schema) {
  const jsonSchema = z.toJSONSchema(schema);
  delete jsonSchema.$schema;
  return {
    type: 'json_schema',
    json_schema: {name, strict: true, schema: jsonSchema},
  };
}

/** The operator's language model, or null when AI_BASE_URL is unset. */
export function createModel({settings, dailyCounts}) {
  if (!settings.AI_BASE_URL) {
    return null;
  }
  const client = openClient(settings);

  /** Calls are never given back, whatever comes of them: each one is billed. */
  async function countCall({user, timeZone}) {
    const own = await dailyCounts.tryReserve({
      counter: 'modelCalls',
      limit: settings.AI_CALLS_PER_ACCOUNT,
      userId: user.id,
      timeZone,
    });
    if (!own) {
      const message = 'This account has made too many AI requests today.';
      return new ApiError(429, 'model_limit', message);
    }
    const shared = await dailyCounts.tryReserve({
      counter: 'modelCalls',
      limit: settings.AI_CALLS_PER_SERVER,
    });
    if (!shared) {
      await own.refund();
      const message = 'This server has made all its AI requests for today.';
      return new ApiError(503, 'model_spent', message);
    }
    return null;
  }

  /**
   * Asks for one JSON object and resolves it as the zod `schema` reads it.
   * `asker` is the request, whose account the call is counted to; nothing of it
   * is sent. `review(reply)` may resolve a complaint. After one, or after an
   * unreadable reply, the model gets a second try if time and the caps allow.
   * A failure is an ApiError whose code starts with `model_`.
   */
  async function complete({
    asker,
    name,
    system,
    prompt,
    schema,
    review = async () => null,
    temperature = 0.3,
    signal,
  }) {
    const startedAt = performance.now();
    const deadline = AbortSignal.timeout(settings.AI_TIMEOUT_MS);
    const messages = [
      {role: 'system', content: system},
      {role: 'user', content: prompt},
    ];

    async function attempt() {
      const refusal = await countCall(asker);
      if (refusal) {
        throw refusal;
      }
      try {
        const completion = await client.chat.completions.create(
          {
            model: settings.AI_MODEL ?? 'default',
            messages,
            temperature,
            max_tokens: MAX_TOKENS,
            response_format: responseFormat(name, schema),
          },
          {signal: signal ? AbortSignal.any([signal, deadline]) : deadline},
        );
        const {content} = completion.choices[0].message;
        return {content, reply: readReply(content, schema)};
      } catch (error) {
        throw explain(error, deadline);
      }
    }

    let {content, reply} = await attempt();
    const complaint = reply ? await review(reply) : UNREADABLE;
    const hasTime = performance.now() - startedAt < settings.AI_TIMEOUT_MS / 2;
    if (complaint && hasTime) {
      messages.push(
        {role: 'assistant', content: `${content}`.slice(0, MAX_ECHO_LENGTH)},
        {role: 'user', content: complaint},
      );
      // A second try that fails leaves things as the first one did.
      reply = (await attempt().catch(() => null))?.reply ?? reply;
    }
    if (!reply) {
      const message = "The language model's reply could not be read.";
      throw failure(502, 'model_failed', message);
    }
    return reply;
  }

  return {
    complete,
    providerName:
      settings.AI_PROVIDER_NAME ?? new URL(settings.AI_BASE_URL).hostname,
  };
}
