import {fileURLToPath} from 'node:url';

import Fastify from 'fastify';

import {createPasswords} from './accounts/passwords.js';
import {createBibleLibrary} from './bibles/library.js';
import {createBuiltContent} from './content/builtContent.js';
import {openDatabase} from './database/openDatabase.js';
import {guardRoutes} from './http/access.js';
import {acceptJsonBodies, MAX_BODY_BYTES} from './http/bodies.js';
import {handleClientError} from './http/clientErrors.js';
import {handleError} from './http/errorHandler.js';
import {enableFiles, serveWebApp} from './http/files.js';
import {loggerOptions} from './http/logging.js';
import {limitRates} from './http/rateLimits.js';
import {applyZodSchemas} from './http/schemas.js';
import {sendSecurityHeaders} from './http/securityHeaders.js';
import {loadFromTopics} from './topics.js';
import {createDailyCounts} from './usage/dailyCounts.js';
import {knownTimeZone} from './usage/localDay.js';

const REQUEST_TIMEOUT_MS = 60_000;
const BUILT_WEB_APP = fileURLToPath(new URL('../web/dist', import.meta.url));

/** `?limit=&language=` asks for the defaults. */
async function dropBlankParameters(request) {
  request.query = Object.fromEntries(
    Object.entries(request.query).filter(([, value]) => value !== ''),
  );
}

function addServices(app, {settings, db, now, passwordCost}) {
  const content = createBuiltContent(settings.CONTENT_DIR);
  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('now', now);
  app.decorate('content', content);
  app.decorate('bibles', createBibleLibrary(content));
  app.decorate('dailyCounts', createDailyCounts(db, now));
  app.decorate('passwords', createPasswords(passwordCost));
  app.decorateRequest('timeZone', {
    getter() {
      return knownTimeZone(this.headers['x-time-zone']);
    },
  });
  app.addHook('onClose', async () => {
    await app.bibles.close();
    content.close();
    await db.destroy();
  });
}

/** The whole server, not yet listening. The options are for tests and tools. */
export async function buildServer(
  settings,
  {
    now = () => new Date(),
    webDir = BUILT_WEB_APP,
    passwordCost,
    logStream,
    onRoute = () => {},
  } = {},
) {
  const db = await openDatabase(settings);
  const app = Fastify({
    logger: loggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // Requests that are already on a connection are answered during shutdown.
    return503OnClosing: false,
  });
  addServices(app, {settings, db, now, passwordCost});
  app.addHook('onRoute', onRoute);
  applyZodSchemas(app);
  app.setErrorHandler(handleError);
  acceptJsonBodies(app);
  app.addHook('preValidation', dropBlankParameters);

  sendSecurityHeaders(app);
  await limitRates(app);
  await enableFiles(app);
  serveWebApp(app, webDir);
  guardRoutes(app);
  for (const routes of await loadFromTopics('routes.js')) {
    app.register(routes);
  }
  return app;
}
