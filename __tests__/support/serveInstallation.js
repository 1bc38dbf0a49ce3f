import {startTestServer} from './testServer.js';

// A server to kill: forked with an installation's settings, it builds nothing.
const server = await startTestServer({sharing: {env: process.env}});
process.send(await server.listen());
process.on('disconnect', () => server.close());
