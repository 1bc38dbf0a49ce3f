import assert from 'node:assert/strict';
import {after, before} from 'node:test';

import {startTestServer} from '../../__tests__/support/testServer.js';
import {launchBrowser} from './browser.js';
import {openPhone} from './phone.js';

/**
 * One browser and one real server for a test file. `serverOptions` may be a
 * function. `app.open(t, options)` gives a new phone, as `openPhone` does, and
 * fails the test if the page throws.
 */
export function appUnderTest(serverOptions) {
  const app = {
    async open(t, options) {
      const phone = await openPhone(app.browser, app.address, {
        // On a busy machine a sliding sheet can move between press and release.
        reducedMotion: 'reduce',
        ...options,
      });
      t.after(async () => {
        await phone.context.close();
        assert.deepEqual(phone.errors, []);
      });
      return phone;
    },
  };

  before(async () => {
    app.server = await startTestServer(
      typeof serverOptions === 'function'
        ? await serverOptions()
        : serverOptions,
    );
    app.address = await app.server.listen();
    app.browser = await launchBrowser();
  });
  after(async () => {
    await app.browser?.close();
    await app.server?.close();
  });
  return app;
}
