import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import envPaths from 'env-paths';

const MIRROR_BESIDE_CHECKOUT = fileURLToPath(
  new URL('../../shared/sources', import.meta.url),
);

/** Where content is built, and the folder read before the network, if any. */
export function contentFolders(env = process.env) {
  const {cache} = envPaths('bible-reading-prayer', {suffix: ''});
  const defaultMirror = existsSync(MIRROR_BESIDE_CHECKOUT)
    ? MIRROR_BESIDE_CHECKOUT
    : undefined;
  return {
    contentDir: path.resolve(env.CONTENT_DIR || cache),
    mirrorDir: env.SOURCES_MIRROR
      ? path.resolve(env.SOURCES_MIRROR)
      : defaultMirror,
  };
}
