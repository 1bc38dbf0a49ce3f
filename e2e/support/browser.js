import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {chromium} from 'playwright-core';

// The shell comes first: a full browser spends half a test's time on its own window.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  permissions: ['clipboard-read', 'clipboard-write'],
};

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const found = NAMES.flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  ).find(existsSync);
  if (!found) {
    throw new Error(`None of ${NAMES.join(', ')} is on PATH.`);
  }
  return found;
}

export const launchBrowser = (args = []) =>
  chromium.launch({executablePath: findChromium(), args});
