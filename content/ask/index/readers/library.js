/** Our own guides and notes, whose words are those of today. */
import {readdirSync, readFileSync} from 'node:fs';
import {fromWire} from '../../../../logic/references/wire.js';
import {languageOf} from '../text/terms.js';
import {linkTo} from '../verseOrder.js';

const CITATION = /\[\[(.*?)\]\]/g;

function entriesIn(name) {
  const folder = new URL(`../../${name}/`, import.meta.url);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .sort()
    .map((file) => JSON.parse(readFileSync(new URL(file, folder), 'utf8')));
}

const byLanguage = (byLocale) =>
  Object.fromEntries(
    Object.entries(byLocale).map(([locale, text]) => [
      languageOf(locale),
      [text].flat().join(' ').replace(CITATION, ' '),
    ]),
  );

const linksTo = (references) =>
  references.map((wire) => linkTo(fromWire(wire))).filter(Boolean);

/** `{text, context, links}`: a subject's names, its prose and its passages. */
export function readLibrary() {
  const guides = entriesIn('guides').map(({title, terms, text, references}) => {
    const names = Object.entries(title).map(([locale, name]) => [
      locale,
      [name, ...terms[locale]],
    ]);
    return {
      text: byLanguage(Object.fromEntries(names)),
      context: byLanguage(text),
      links: linksTo(references),
    };
  });
  const notes = entriesIn('traditions').map(({title, common, references}) => ({
    text: byLanguage(title),
    context: byLanguage(common),
    links: linksTo(references),
  }));
  return [...guides, ...notes];
}
