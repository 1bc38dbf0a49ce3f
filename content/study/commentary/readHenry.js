import {kjvVerseCount} from '../../../logic/bible/books.js';

const OUTLINE_ENTRY = /^- (.+?)\.? \((\d+)[^)]*\)\s*$/gm;

const paragraphsOf = (text) =>
  text
    .replaceAll('II Kin.', '2 Kings')
    .replaceAll('\\', '')
    .split('\n')
    .map((line) => line.trim().replace(/^—/, ''))
    .filter((line) => line && !line.startsWith('#'));

function versesIn(heading, {book, chapter}) {
  const last = kjvVerseCount(book, chapter);
  const numbers = heading.match(/\d+/g)?.map(Number) ?? [1, last];
  return {
    verse: Math.min(...numbers, last),
    endVerse: Math.min(Math.max(...numbers), last),
  };
}

/** A chapter's Markdown as sections `{verse, endVerse, title?, paragraphs}`. */
export function readConcise(markdown, place) {
  const body = markdown.replace(/^---[^]*?\n---/, '');
  const titles = new Map(
    [...body.matchAll(OUTLINE_ENTRY)].map(([, title, verse]) => [
      Number(verse),
      title,
    ]),
  );
  const [opening, ...headed] = body.split(/^## /m);
  const parts = headed
    .map((part) => /^(.*)([^]*)/.exec(part).slice(1))
    .filter(([heading]) => !heading.includes('Outline'));

  return (parts.length > 0 ? parts : [['', opening]])
    .map(([heading, text]) => {
      const verses = versesIn(heading, place);
      const title = titles.get(verses.verse);
      return {...verses, title, paragraphs: paragraphsOf(text)};
    })
    .filter(({paragraphs}) => paragraphs.length > 0);
}

/** The same from the complete commentary, which has its own book codes. */
export const readComplete = ({data}, place) =>
  data
    .filter(({chapter}) => chapter === place.chapter)
    .map((entry) => ({
      ...versesIn(entry.verse_range, place),
      paragraphs: paragraphsOf(
        entry.commentary_text
          .replace(/\bKg([12])\b/g, '$1 Kings')
          .replace(/\bZac\b/g, 'Zech'),
      ),
    }));
