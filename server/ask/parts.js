import {fromWire} from '../../logic/references/wire.js';

/** Prose is a list of parts: `{text}`, or `{text, reference}` for a link. */
export const plainText = (parts) => parts.map(({text}) => text).join('');

export const linkedRanges = (parts) =>
  parts
    .filter((part) => part.reference)
    .map((part) => fromWire(part.reference));

const isChinese = (locale) => locale.startsWith('zh');

/** Joins neighbouring runs of plain text, and leaves out empty ones. */
export function mergeParts(parts) {
  const merged = [];
  for (const part of parts.filter(({text}) => text)) {
    const last = merged.at(-1);
    if (last && !last.reference && !part.reference) {
      last.text += part.text;
    } else {
      merged.push({...part});
    }
  }
  return merged;
}

const joinParts = (lists, separator) =>
  mergeParts(
    lists.flatMap((parts, at) =>
      at > 0 ? [{text: separator}, ...parts] : parts,
    ),
  );

export const joinParagraphs = (paragraphs) =>
  joinParts(
    paragraphs.filter((parts) => parts?.length > 0),
    '\n\n',
  );

export const listLinks = (ranges, {link, locale}) =>
  joinParts(
    ranges.map((range) => [link(range)]),
    isChinese(locale) ? '、' : '; ',
  );

export const inBrackets = (parts, locale) =>
  isChinese(locale)
    ? [{text: '（'}, ...parts, {text: '）'}]
    : [{text: ' ('}, ...parts, {text: ')'}];

/** A lead-in, with links to the passages in place of `{passages}`. */
export function nameRanges(leadIn, ranges, scripture) {
  const [before, after] = leadIn.split('{passages}');
  return [{text: before}, ...listLinks(ranges, scripture), {text: after}];
}

/** The library's prose. A `[[reference]]` with no text here is left out. */
export async function linkWriting(writing, scripture) {
  let prose = writing;
  for (const [marked, wire] of writing.matchAll(/\[\[(.+?)]]/g)) {
    if (!(await scripture.read(fromWire(wire)))) {
      prose = prose
        .replace(marked, '\0')
        .replace(/ ?[(（]\0[)）]|[,;，；、] ?\0|\0[,;，；、]? ?/, '');
    }
  }
  return mergeParts(
    prose
      .split(/\[\[(.+?)]]/)
      .map((text, at) => (at % 2 ? scripture.link(fromWire(text)) : {text})),
  );
}
