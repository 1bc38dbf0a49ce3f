import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';

import {build, preview} from 'vite';

import {offersAt, serveFile} from '../__tests__/support/contract/fileServer.js';
import appConfig from '../web/vite.config.js';
import {launchBrowser, PHONE} from './support/browser.js';

// __tests__/data/device/contract.test.jsx runs the same cases on the phone's twins.

const files = {
  name: 'files',
  configurePreviewServer({middlewares}) {
    middlewares.use('/files', serveFile);
  },
};

/** Builds the cases as the app is built, serves them, and gives the address. */
async function serveCases(t) {
  const outDir = await mkdtemp(join(tmpdir(), 'bible-contract-'));
  const app = appConfig({mode: 'production'});
  const [react] = app.plugins;
  const config = {
    ...app,
    configFile: false,
    root: join(import.meta.dirname, 'support/contract'),
    plugins: [react, files],
    build: {...app.build, outDir, minify: false},
    preview: {host: '127.0.0.1', port: 0},
  };
  await build(config);
  const server = await preview(config);
  t.after(async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  });
  return server.resolvedUrls.local[0];
}

test("the browser's adapters keep the contract", async (t) => {
  const address = await serveCases(t);
  const browser = await launchBrowser();
  t.after(() => browser.close());
  const page = await browser.newPage(PHONE);
  await page.exposeFunction('typeTime', (time) => page.fill('input', time));
  await page.goto(address);
  const paths = await page.evaluate(
    (offers) => {
      Object.assign(window.world, offers);
      return Object.entries(window.cases).flatMap(([adapter, named]) =>
        Object.keys(named).map((name) => [adapter, name]),
      );
    },
    offersAt(`${address}files`),
  );

  for (const path of paths) {
    await t.test(path.join(': '), {timeout: 30_000}, async () => {
      const [given, wanted] = await page.evaluate(async ([adapter, name]) => {
        const {run, gives} = window.cases[adapter][name];
        return [await run(window.world), gives];
      }, path);
      assert.deepEqual(given, wanted);
    });
  }
});
