import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  permissions: ['clipboard-read', 'clipboard-write'],
};

function findChromium() {
  const found = process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error(`None of ${NAMES.join(', ')} is on PATH.`);
  }
  return found;
}

export const launchBrowser = (args = []) =>
  chromium.launch({executablePath: findChromium(), args});
