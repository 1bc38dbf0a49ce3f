import {ApiError} from '../errors.js';

/** A route that needs more sets its own `bodyLimit`. */
export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_NESTING = 16;
// About twice what the largest sync holds.
const MAX_VALUES = 200_000;

/** Why a body would cost too much to parse, or null. */
function refusalOf(json) {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '"') {
      inString = !inString;
    } else if (inString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === '{' || character === '[') {
      depth++;
      values++;
    } else if (character === ',') {
      values++;
    } else if (character === '}' || character === ']') {
      depth--;
    }
    if (depth > MAX_NESTING) {
      const message = `JSON may nest at most ${MAX_NESTING} levels deep.`;
      return new ApiError(400, 'body_too_deep', message);
    }
    if (values > MAX_VALUES) {
      const message = `JSON may hold at most ${MAX_VALUES} values.`;
      return new ApiError(413, 'body_too_large', message);
    }
  }
  return null;
}

/** Bodies are JSON or empty; clients label an empty one in many ways. */
export function acceptJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const accept = (type, parse) =>
    app.addContentTypeParser(
      type,
      {parseAs: 'string'},
      (request, body, done) =>
        body === '' ? done(null) : parse(request, body, done),
    );

  app.removeAllContentTypeParsers();
  accept('application/json', (request, body, done) => {
    const refusal = refusalOf(body);
    if (refusal) {
      done(refusal);
    } else {
      parseJson(request, body, done);
    }
  });
  accept('*', (request, body, done) =>
    done(new ApiError(415, 'not_json', 'Send the body as application/json.')),
  );
}
