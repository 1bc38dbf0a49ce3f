import {existsSync} from 'node:fs';
import {join} from 'node:path';

import fastifyStatic from '@fastify/static';

import {ApiError} from '../errors.js';
import {accessOf} from './access.js';

const INDEX = 'index.html';
const HASHED_FOLDER = 'assets/';
const APP_PATH = /^\/(bible\/|\?|$)/;

export const KEEP_FOREVER = {maxAge: '1y', immutable: true};

const isRead = ({method}) => method === 'GET' || method === 'HEAD';

const wantsPage = (request) =>
  isRead(request) && Boolean(request.headers.accept?.includes('text/html'));

/** Adds `reply.sendFile(name, folder)`, with ranges and `.br`/`.gz` sidecars. */
export async function enableFiles(app) {
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    index: false,
  });
  // A range counts bytes of the file itself, never of a compressed copy.
  app.addHook('onRequest', async ({headers}) => {
    if (headers.range) {
      delete headers['accept-encoding'];
    }
  });
}

/** Serves the browser app, whose own router draws any page that isn't a file. */
export function serveWebApp(app, webDir) {
  function sendWebFile(reply, name) {
    return name.startsWith(HASHED_FOLDER)
      ? reply.sendFile(name, webDir, KEEP_FOREVER)
      : reply
          .header('cache-control', 'no-cache')
          .sendFile(name, webDir, {cacheControl: false});
  }

  function sendIndex(reply) {
    if (!existsSync(join(webDir, INDEX))) {
      throw new ApiError(
        404,
        'web_app_missing',
        'The browser app is not built. Run `npm run build:web`.',
      );
    }
    return sendWebFile(reply, INDEX);
  }

  // A page such as /plans shares its path with a route of the API.
  app.addHook('onRequest', async (request, reply) => {
    if (
      wantsPage(request) &&
      !request.headers.authorization &&
      !request.is404 &&
      accessOf(request.routeOptions) !== 'public'
    ) {
      return sendIndex(reply.header('vary', 'accept'));
    }
  });

  app.get(
    '/*',
    {config: {access: 'public'}, schema: {hide: true}},
    ({params: {'*': name}}, reply) => {
      if (name === '' || name.endsWith('/')) {
        reply.callNotFound();
      } else {
        sendWebFile(reply, name);
      }
    },
  );

  app.setNotFoundHandler((request, reply) => {
    if (wantsPage(request) || (isRead(request) && APP_PATH.test(request.url))) {
      sendIndex(reply);
    } else {
      throw new ApiError(404, 'not_found', 'There is nothing at this address.');
    }
  });
}
