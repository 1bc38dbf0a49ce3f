import {NativeModules} from 'react-native';

/** Port 3000 of the machine that Metro served this debug build from. */
function developmentAddress() {
  const scriptUrl = NativeModules.SourceCode?.getConstants().scriptURL;
  const host = scriptUrl?.match(/^https?:\/\/(\[.+?\]|[^:/]+)/)?.[1];
  return `http://${host ?? 'localhost'}:3000`;
}

// scripts/inlineServerAddress.cjs fills in the setting at bundle time.
export const serverAddress =
  process.env.BIBLE_SERVER_URL ?? developmentAddress();
