import {RENUMBERED} from './numberingTables.js';
import {verseId} from './verseIds.js';

const linksByTranslation = new Map();

function idsOf(book, reference) {
  const [chapter, first, last = first] = reference.split(/[:-]/).map(Number);
  return Array.from({length: last - first + 1}, (_, step) =>
    verseId(book, chapter, first + step),
  );
}

/** `{toKjv, fromKjv}`: each renumbered verse id → the ids that hold its words. */
function linksFor(translationId) {
  if (!linksByTranslation.has(translationId)) {
    const links = {toKjv: new Map(), fromKjv: new Map()};
    const link = (map, from, to) =>
      map.set(from, [...(map.get(from) ?? []), to]);
    for (const [book, kjv, own] of RENUMBERED[translationId] ?? []) {
      const kjvIds = idsOf(book, kjv);
      const ownIds = idsOf(book, own);
      for (let i = 0; i < Math.max(kjvIds.length, ownIds.length); i++) {
        const kjvId = kjvIds[i] ?? kjvIds[0];
        const ownId = ownIds[i] ?? ownIds[0];
        link(links.fromKjv, kjvId, ownId);
        link(links.toKjv, ownId, kjvId);
      }
    }
    linksByTranslation.set(translationId, links);
  }
  return linksByTranslation.get(translationId);
}

function mapRange(links, {start, end}) {
  const ids = [...(links.get(start) ?? [start]), ...(links.get(end) ?? [end])];
  return {start: Math.min(...ids), end: Math.max(...ids)};
}

/** The KJV range that holds the words of a range in a translation's numbers. */
export const toKjv = (translationId, range) =>
  mapRange(linksFor(translationId).toKjv, range);

/** The range in a translation's numbers that holds the words of a KJV range. */
export const fromKjv = (translationId, range) =>
  mapRange(linksFor(translationId).fromKjv, range);
