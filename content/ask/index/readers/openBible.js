/** The topics, votes and cross-references of OpenBible.info. */
import {unzipSync} from 'fflate';
import {verseRange} from '../../../../logic/bible/verseIds.js';
import {fromOsis} from '../../../../logic/references/wire.js';
import {linkTo, VERSE_IDS} from '../verseOrder.js';

const CROSS_REFERENCES_KEPT = 12;

const rowsOf = (text) =>
  text
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));

const rowsIn = (source) => (source ? rowsOf(source.text(source.paths[0])) : []);

/** `[{topic, link}]`; the link's weight is its share of the votes. */
export const readTopicScores = (source) =>
  rowsIn(source)
    .map(([topic, osis, score]) => ({
      topic,
      link: linkTo(fromOsis(osis), Number(score)),
    }))
    .filter(({link}) => link?.weight > 0);

/** `[{topic, link}]`; the link's weight is its number of votes. */
export const readTopicVotes = (source) =>
  rowsIn(source)
    .map(([topic, start, end, votes]) => ({
      topic,
      link: linkTo(
        verseRange(Number(start), Number(end || start)),
        Number(votes),
      ),
    }))
    .filter(({link}) => link?.weight > 0);

/** Links weighed against the best of them, which gets 1. */
function againstBest(links) {
  const best = Math.max(...links.map(({weight}) => weight));
  return links.map((link) => ({
    ...link,
    weight: Math.sqrt(link.weight / best),
  }));
}

/** One document a topic. Where several tables have it, each has equal say. */
export function topicDocuments(...tables) {
  const linksByTopic = new Map();
  for (const [at, rows] of tables.entries()) {
    for (const {topic, link} of rows) {
      if (!linksByTopic.has(topic)) {
        linksByTopic.set(
          topic,
          tables.map(() => []),
        );
      }
      linksByTopic.get(topic)[at].push(link);
    }
  }
  return [...linksByTopic].map(([topic, lists]) => ({
    text: {en: topic},
    links: lists
      .flatMap(againstBest)
      .map((link) => ({...link, weight: link.weight / tables.length})),
  }));
}

/** For each verse, links to the passages most often voted as related. */
export function readCrossReferences(source) {
  const related = VERSE_IDS.map(() => []);
  if (!source) {
    return related;
  }
  const [table] = Object.values(unzipSync(source.bytes(source.paths[0])));
  for (const [from, to, votes] of rowsOf(new TextDecoder().decode(table))) {
    const origin = linkTo(fromOsis(from));
    const link = linkTo(fromOsis(to), Number(votes));
    if (origin && link?.weight > 0) {
      related[origin.first].push(link);
    }
  }
  return related.map((links) =>
    againstBest(
      links.sort((a, b) => b.weight - a.weight).slice(0, CROSS_REFERENCES_KEPT),
    ),
  );
}
