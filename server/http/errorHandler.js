import {explainStorageFault} from '../database/faults.js';
import {ApiError} from '../errors.js';

const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  416: 'range_not_satisfiable',
};

function explainInvalidInput({validation, validationContext}) {
  const [{instancePath, message, params}] = validation;
  const field = instancePath.slice(1).replaceAll('/', '.');
  const ruleCode = params.params?.code;
  return new ApiError(
    400,
    ruleCode ?? 'invalid_request',
    ruleCode ? message : `${field || validationContext}: ${message}`,
    field ? {field} : {},
  );
}

function explain(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return explainInvalidInput(error);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = `${request.routeOptions.bodyLimit} bytes`;
    return new ApiError(413, 'body_too_large', `Send at most ${limit}.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  return (
    explainStorageFault(error) ??
    new ApiError(500, 'server_error', 'Something went wrong on the server.')
  );
}

/** Turns every failure into `{code, message}`. */
export function handleError(error, request, reply) {
  const {statusCode, code, message, details} = explain(error, request);
  if (statusCode >= 500 && code !== 'content_building') {
    request.log.error({req: request, err: error.cause ?? error}, message);
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  if (statusCode === 416) {
    reply.headers(error.headers);
  }
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({code, message, ...details});
}
