import {readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';

import {sha256} from '../../content/sources/pins.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';

/** The build checks sizes only; this makes it redo a file of the wrong hash. */
export async function discardDamagedBibles(contentDir) {
  for (const id of TRANSLATION_IDS) {
    const path = (extension) => join(contentDir, 'bibles', id + extension);
    const [bytes, description] = await Promise.all([
      readFile(path('.db')),
      readFile(path('.json'), 'utf8'),
    ]).catch(() => []);
    if (bytes && !description.includes(sha256(bytes))) {
      console.log(`The file of ${id} is damaged, and will be built again.`);
      await Promise.all([rm(path('.db')), rm(path('.json'))]);
    }
  }
}
