import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {readVerses} from '../../logic/bible/reading.js';
import {joinVerses} from '../../logic/bible/selection.js';
import {LOCALES} from '../../logic/localization/locales.js';
import {fromWire, toWire} from '../../logic/references/wire.js';
import {openBibleFile} from '../bibles/openBibleFile.js';
import {inLocale} from '../writing.js';
import {passageAround} from './passages.js';
import {openReadings} from './readings.js';
import {pairings, writtenDays} from './tables.js';

/** The source lacks the quoted verse of a few readings. */
async function withEpigraph(reading, kjv) {
  if (reading.epigraph || !kjv) {
    return reading;
  }
  const verses = await readVerses(kjv, fromWire(reading.verseRef));
  return {...reading, epigraph: `“${joinVerses(verses, 'kjv')}”`};
}

export default async function buildDays({sources, built, contentDir, outDir}) {
  const [bsb, kjv] = ['bibles/bsb', 'bibles/kjv'].map(
    (id) =>
      built.includes(id) && openBibleFile(path.join(contentDir, `${id}.db`)),
  );
  const findReading = openReadings(sources);
  const paintingIds = pairings();

  const days = {};
  for (const [monthDay, written] of Object.entries(writtenDays())) {
    const verse = fromWire(written.verse);
    const passage = await passageAround(verse, bsb);
    days[monthDay] = {
      verse,
      verseRef: toWire(verse),
      passage,
      passageRef: toWire(passage),
      paintingId: paintingIds[monthDay],
      shortPrayers: Object.fromEntries(
        LOCALES.map((locale) => [locale, inLocale(written.prayer, locale)]),
      ),
      devotionalPrayer: written.closingPrayer,
      readings: await Promise.all(
        written.readings
          .map((choice) => findReading(monthDay, choice))
          .filter(Boolean)
          .map((reading) => withEpigraph(reading, kjv)),
      ),
    };
  }
  await writeFile(path.join(outDir, 'daily/days.json'), JSON.stringify(days));
}
