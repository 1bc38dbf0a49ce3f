import {once} from 'node:events';
import {createServer} from 'node:http';

import {serveFrom, startStore} from '../support/app/renderApp';
import {readToken} from '../../data/device/keychain';
import {openSession, selectUser, signOut} from '../../data/store/session';

test('signing out sends the token, and waits for no answer', async () => {
  const silent = createServer();
  const asked = new Promise((resolve) =>
    silent.on('request', (request) => {
      if (request.url === '/auth/sign-out') {
        resolve(request);
      }
    }),
  );
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  serveFrom(`http://127.0.0.1:${silent.address().port}`);
  try {
    const store = await startStore();
    const user = {id: 'reader', email: 'reader@example.org'};
    await store.dispatch(openSession({token: 'secret', user}));

    await store.dispatch(signOut());
    expect(selectUser(store.getState())).toBeNull();
    expect(await readToken()).toBeFalsy();
    const {headers, socket} = await asked;
    expect(headers.authorization).toBe('Bearer secret');
    expect(socket.destroyed).toBe(false);
  } finally {
    silent.close();
    silent.closeAllConnections();
  }
});
