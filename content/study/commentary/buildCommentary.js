import {
  rangesOverlap,
  splitVerseId,
  verseId,
} from '../../../logic/bible/verseIds.js';
import {parseReference} from '../../../logic/references/parse.js';
import {fromWire} from '../../../logic/references/wire.js';
import {writeChapterFile} from '../chapterFile.js';
import {splitAtCitations} from './citations.js';
import {readComplete, readConcise} from './readHenry.js';

const CHAPTER_PATH = /^(.+)\/(?:chapter|psalm)-(\d+)\.md$/;
const NOT_IN_CONCISE = {book: 12, chapter: 1};
const POINTER = /^(See|This chapter is the same as) $/;

const withLinks = (place, sections) =>
  sections.map((section) => ({
    ...section,
    paragraphs: section.paragraphs.map((text) => splitAtCitations(text, place)),
  }));

function conciseChapters(source) {
  return source.paths.flatMap((path) => {
    const [, folder, number] = CHAPTER_PATH.exec(path) ?? [];
    if (!folder) {
      return [];
    }
    const name = folder.replaceAll('-', ' ');
    const {book} = splitVerseId(parseReference(`${name} 1:1`).ranges[0].start);
    const place = {book, chapter: Number(number)};
    const sections = withLinks(place, readConcise(source.text(path), place));
    return [{...place, sections, credits: [source.pin.credit]}];
  });
}

/** Isaiah 36, 37 and 39 only point to 2 Kings, so its comments are added. */
function followPointer({sections: [{paragraphs}]}, chapters) {
  const [lead, link] = paragraphs[0];
  if (paragraphs.length > 1 || !POINTER.test(lead.text)) {
    return;
  }
  const range = fromWire(link.reference);
  for (const {book, chapter, sections} of chapters) {
    const id = (verse) => verseId(book, chapter, verse);
    sections
      .filter(({verse, endVerse}) =>
        rangesOverlap(range, {start: id(verse), end: id(endVerse)}),
      )
      .forEach((section) => paragraphs.push(...section.paragraphs));
  }
}

export default async function buildCommentary({sources, outDir}) {
  const chapters = conciseChapters(sources.mhcc);
  chapters.forEach((chapter) => followPointer(chapter, chapters));
  const complete = sources['mhc-2-kings'];
  if (complete) {
    const entries = complete.json(complete.paths[0]);
    chapters.push({
      ...NOT_IN_CONCISE,
      sections: withLinks(
        NOT_IN_CONCISE,
        readComplete(entries, NOT_IN_CONCISE),
      ),
      credits: [
        `${complete.pin.credit} It stands in for this chapter, which the concise edition lacks.`,
      ],
    });
  }
  writeChapterFile(outDir, 'commentary', chapters);
}
