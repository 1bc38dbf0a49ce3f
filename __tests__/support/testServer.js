import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

import pg from 'pg';

import {subscribeUntil} from '../../server/billing/entitlements.js';
import {buildServer} from '../../server/buildServer.js';
import {loadSettings} from '../../server/settings.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
export const PASSWORD = 'green pastures, still waters';

const {TEST_DATABASE_URL, CONTENT_DIR, SOURCES_MIRROR} = process.env;
const CHEAP_PASSWORD_COST = 16;
const NO_LIMIT = '1000000000';

async function administerPostgres(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The settings of an empty installation, on a new PostgreSQL database when
 * TEST_DATABASE_URL is set. `remove()` deletes it again.
 */
export async function createInstallation() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'bible-test-'));
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  const env = {
    DATA_DIR,
    CONTENT_DIR,
    SOURCES_MIRROR,
    LOG_LEVEL: 'silent',
    REQUESTS_PER_MINUTE: NO_LIMIT,
    AUTH_ATTEMPTS_PER_MINUTE: NO_LIMIT,
  };
  if (TEST_DATABASE_URL) {
    await administerPostgres(`create database ${database}`);
    const url = new URL(TEST_DATABASE_URL);
    url.pathname = database;
    env.DATABASE_URL = url.href;
  }
  async function remove() {
    await rm(DATA_DIR, {recursive: true, force: true});
    if (TEST_DATABASE_URL) {
      await administerPostgres(`drop database ${database} with (force)`);
    }
  }
  return {env, remove};
}

/** The environment of a child process: ours, without the developer's settings. */
const childEnv = (env) => ({
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  XDG_CACHE_HOME: process.env.XDG_CACHE_HOME,
  ...env,
});

/** Runs an operator's command and gives `{status, stdout, stderr}`. */
export const runCommand = (env, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...args],
      {env: childEnv(env)},
      (error, stdout, stderr) =>
        resolve({status: error?.code ?? 0, stdout, stderr}),
    );
  });

/** The real command on a free port, as `{child, address}` once it listens. */
export const spawnServer = (env, ...args) =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [CLI, 'start', ...args], {
      env: childEnv({PORT: '0', ...env}),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    child.on('exit', () => reject(new Error('The server did not start.')));
    createInterface(child.stdout).on('line', (line) => {
      const address = / is at (\S+)$/.exec(line)?.[1];
      if (address) {
        resolve({child, address});
      }
    });
  });

/** `get(url, headers)`, `post(url, body, headers)` and so on, in process. */
function createClient(app, defaultHeaders = {}) {
  async function send(method, url, payload, headers) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: {...defaultHeaders, ...headers},
    });
    const isJson = response.headers['content-type']?.includes('/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson && response.body ? response.json() : response.rawPayload,
    };
  }
  return {
    send,
    get: (url, headers) => send('GET', url, undefined, headers),
    post: (...args) => send('POST', ...args),
    put: (...args) => send('PUT', ...args),
    delete: (...args) => send('DELETE', ...args),
  };
}

/**
 * The real server on an empty database; it is also a guest's client.
 * `env` adds settings, `now` stops the clock at an ISO time, `sharing` is
 * another test server whose database to use, and `prepare(app)` can add routes.
 * Other options go to `buildServer`.
 */
export async function startTestServer({
  env: extraEnv,
  now,
  sharing,
  prepare,
  ...options
} = {}) {
  const installation = sharing
    ? {env: sharing.env}
    : await createInstallation();
  const env = {...installation.env, ...extraEnv};
  let stoppedAt = now;
  const app = await buildServer(await loadSettings(env), {
    now: () => new Date(stoppedAt ?? Date.now()),
    passwordCost: CHEAP_PASSWORD_COST,
    ...options,
  });
  await prepare?.(app);
  await app.ready();

  const guest = createClient(app);
  const withToken = (token) =>
    createClient(app, {authorization: `Bearer ${token}`});

  return {
    ...guest,
    app,
    env,
    withToken,

    /** A client with `id`, `email` and `token`; `paid` makes a subscriber. */
    async signUp({email = `${randomUUID()}@example.org`, paid = false} = {}) {
      const {body} = await guest.post('/auth/sign-up', {
        email,
        password: PASSWORD,
      });
      if (paid) {
        await subscribeUntil(app.db, body.user.id, '2999-01-01T00:00:00.000Z');
      }
      return {...body.user, token: body.token, ...withToken(body.token)};
    },

    setTime(time) {
      stoppedAt = time;
    },

    /** Listens on loopback, on a free port by default, and gives the address. */
    listen: (port = 0) => app.listen({port, host: '127.0.0.1'}),

    run: (...args) => runCommand(env, ...args),

    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await installation.remove?.();
    },
  };
}

/** A test server that closes when the test `t` ends. */
export async function serverFor(t, options) {
  const server = await startTestServer(options);
  t.after(() => server.close());
  return server;
}
