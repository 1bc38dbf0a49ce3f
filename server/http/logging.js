/**
 * Logs hold a request's method and route, and an error's kind and stack. An
 * error's message is left out, as it may quote a query, a body or a row.
 */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
    err: ({name, code, stack = '', message}) => ({
      name,
      code,
      stack: stack
        .replace(message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at ')),
    }),
    // Some of Fastify's own warnings quote the whole URL.
    msg: (text) => String(text).replace(/\?\S+/g, ''),
  },
});
