import {ApiError} from '../errors.js';

/** A route that needs more sets its own `bodyLimit`. */
export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_NESTING = 16;

function nestsTooDeeply(json) {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length && depth <= MAX_NESTING; index++) {
    const character = json[index];
    if (character === '"') {
      inString = !inString;
    } else if (inString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === '{' || character === '[') {
      depth++;
    } else if (character === '}' || character === ']') {
      depth--;
    }
  }
  return depth > MAX_NESTING;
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
    if (nestsTooDeeply(body)) {
      const message = `JSON may nest at most ${MAX_NESTING} levels deep.`;
      done(new ApiError(400, 'body_too_deep', message));
    } else {
      parseJson(request, body, done);
    }
  });
  accept('*', (request, body, done) =>
    done(new ApiError(415, 'not_json', 'Send the body as application/json.')),
  );
}
