import {startTestServer} from '../testServer.js';

// Prints its address, and stops when the test that started it closes stdin.
const server = await startTestServer({env: {BILLING: 'local'}});
console.log(await server.listen());
process.stdin.on('end', () => server.close()).resume();
