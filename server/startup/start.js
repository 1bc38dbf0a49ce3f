import {once} from 'node:events';
import {createServer, isIPv6} from 'node:net';

import {buildServer} from '../buildServer.js';
import {OperatorError} from '../errors.js';
import {startContentBuild} from './contentBuild.js';
import {buildWebAppIfStale} from './webBuild.js';

const SHUTDOWN_GRACE_MS = 25_000;
const IDLE_SWEEP_MS = 100;
const ALL_INTERFACES = ['0.0.0.0', '::'];

const BILLING_NOTICES = {
  trial: 'Trial run: subscriptions take no money, on this machine only.',
  local: 'BILLING=local: every reader can subscribe without paying.',
};

function explainListenFault({code, message}, {HOST, PORT}) {
  return new OperatorError(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is in use on ${HOST}. Stop the program that has it, or set PORT to another number.`
      : `Can't listen on ${HOST}, port ${PORT}: ${message}. Check HOST and PORT.`,
  );
}

/** Finds a taken port now, and not after a minute of building. */
async function checkPort({HOST, PORT}) {
  const probe = createServer((socket) => socket.destroy()).listen(PORT, HOST);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

function addressOf(host, port) {
  const name = ALL_INTERFACES.includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

/** Lets requests in flight finish. A second signal ends the process at once. */
function stopOnSignal(app) {
  const signals = ['SIGINT', 'SIGTERM'];
  async function stop() {
    signals.forEach((signal) => process.off(signal, stop));
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    process.exit(0);
  }
  signals.forEach((signal) => process.on(signal, stop));
}

/** Serves as soon as the Bibles are built, while other content follows. */
export async function start(settings) {
  const {HOST, PORT, BILLING} = settings;
  const failToListen = (error) => {
    throw error.syscall ? explainListenFault(error, settings) : error;
  };
  await checkPort(settings).catch(failToListen);
  const app = await buildServer(settings);
  stopOnSignal(app);

  const build = startContentBuild(settings);
  // The server carries on with whatever was built before a failure.
  const outcome = build.finished.then(
    ({missing, failed}) => [...missing, ...failed],
    (error) => {
      console.error(error.message);
      return ['content'];
    },
  );
  app.content.building = true;
  outcome.then((missing) =>
    Object.assign(app.content, {missing, building: false}),
  );

  await Promise.all([
    Promise.race([build.biblesSettled, outcome]),
    buildWebAppIfStale(),
    app.ready(),
  ]);
  await app.listen({host: HOST, port: PORT}).catch(failToListen);
  if (BILLING_NOTICES[BILLING]) {
    console.log(BILLING_NOTICES[BILLING]);
  }
  const address = addressOf(HOST, app.server.address().port);
  console.log(`Bible Reading Prayer is at ${address}`);
}
