import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';

import cases from '../../../__tests__/support/contract/cases.js';

const root = createRoot(document.getElementById('root'));
const given = {};

// Chromium on Linux has no share sheet. This one is closed by its user.
navigator.share = async ({text}) => {
  given.text = text;
  throw new DOMException('Share canceled', 'AbortError');
};
HTMLAnchorElement.prototype.click = function keepLink() {
  given.link = this;
};

const readAddress = async (url) => (await fetch(url)).text();

const world = {
  show: (element) => flushSync(() => root.render(element)),
  isWindowDark: () => document.documentElement.style.colorScheme === 'dark',
  setConnected: (isConnected) =>
    window.dispatchEvent(new Event(isConnected ? 'online' : 'offline')),
  readAddress,
  readClipboard: () => navigator.clipboard.readText(),
  readShared: () => given.text,
  readExport: async () => [
    given.link.download,
    await readAddress(given.link.href),
  ],
  async pickTime(time) {
    const shown = document.querySelector('input').value;
    await window.typeTime(time);
    return shown;
  },
};

Object.assign(window, {cases, world});
