import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {sha256} from '../../content/sources/pins.js';

export async function temporaryFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'content-test-'));
  t.after(() => rm(folder, {recursive: true, force: true}));
  return folder;
}

export const pinOf = (files, origin = {repo: 'owner/repo', commit: 'abc'}) => ({
  ...origin,
  files: Object.fromEntries(
    Object.entries(files).map(([file, text]) => [file, sha256(text)]),
  ),
});

/**
 * A loopback server for the length of a test. It answers with `bodies[path]`,
 * or 404; after `silence()` it accepts requests and never answers.
 */
export async function startSourceServer(t, bodies = {}) {
  const requests = [];
  let isSilent = false;
  const server = createServer((request, response) => {
    requests.push(request);
    const body = bodies[decodeURIComponent(request.url)];
    if (!isSilent) {
      response.writeHead(body ? 200 : 404).end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  t.after(stop);
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    bodies,
    requests,
    stop,
    silence: () => (isSilent = true),
  };
}
