import helmet from 'helmet';

const SELF = "'self'";

// Made once: @fastify/helmet would make it anew for each request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults upgrade requests to HTTPS, which breaks plain loopback.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // SQLite runs as WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF, 'data:'],
      imgSrc: [SELF, 'data:', 'blob:'],
      mediaSrc: [SELF, 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // The operator's other subdomains are not ours to decide for.
  strictTransportSecurity: {includeSubDomains: false},
});

export const sendSecurityHeaders = (app) =>
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, done),
  );
