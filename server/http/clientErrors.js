import {STATUS_CODES} from 'node:http';

const REFUSALS = {
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    'request_timeout',
    'The request took too long to arrive.',
  ],
  HPE_HEADER_OVERFLOW: [
    431,
    'headers_too_large',
    'The address and headers are too long.',
  ],
  HPE_INVALID_URL: [
    400,
    'invalid_request',
    'Percent-encode the spaces and non-ASCII characters in the address.',
  ],
};
const NOT_HTTP = [400, 'invalid_request', 'This is not a valid HTTP request.'];

/** Answers `{code, message}` to what Node refuses before any route sees it. */
export function handleClientError(error, socket) {
  if (socket.writable && error.code !== 'ECONNRESET') {
    const [status, code, message] = REFUSALS[error.code] ?? NOT_HTTP;
    const body = JSON.stringify({code, message});
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        'Connection: close',
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
