import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';

import {
  createInstallation,
  runCommand,
  serverFor,
  startTestServer,
} from '../support/testServer.js';

test('a backup taken under writes restores accounts and media', async (t) => {
  const server = await serverFor(t);
  const [shelf, fresh] = [
    await createInstallation(),
    await createInstallation(),
  ];
  t.after(() => Promise.all([shelf.remove(), fresh.remove()]));
  const folder = join(shelf.env.DATA_DIR, 'backup');
  const subscriber = await server.signUp({paid: true});
  await mkdir(join(server.env.DATA_DIR, 'media'));
  await writeFile(join(server.env.DATA_DIR, 'media/psalm.mp3'), 'sound');

  let backup;
  server.run('backup', folder).then((result) => (backup = result));
  while (!backup) {
    await server.signUp();
  }
  assert.equal(backup.status, 0, backup.stderr);
  const restore = await runCommand(fresh.env, 'restore', folder);
  assert.equal(restore.status, 0, restore.stderr);

  const restored = await startTestServer({sharing: fresh});
  const {body} = await restored.withToken(subscriber.token).get('/entitlement');
  await restored.close();
  assert.equal(body.source, 'personal');
  const media = join(fresh.env.DATA_DIR, 'media/psalm.mp3');
  assert.equal(await readFile(media, 'utf8'), 'sound');

  await t.test('neither command writes over anything', async () => {
    const later = await server.signUp();
    const inside = join(server.env.DATA_DIR, 'backup');
    const refusals = await Promise.all([
      server.run('restore', folder),
      server.run('backup', folder),
      server.run('backup', inside),
    ]);
    assert.deepEqual(
      refusals.map(({status}) => status),
      [1, 1, 1],
    );
    assert.equal((await later.get('/account')).status, 200);
    assert.equal(existsSync(inside), false);
  });
});
