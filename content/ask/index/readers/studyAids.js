/** Prose that points at verses: questions, a confession and a commentary. */
import {
  chapterRange,
  verseId,
  verseRange,
} from '../../../../logic/bible/verseIds.js';
import {parseReference} from '../../../../logic/references/parse.js';
import {fromOsis} from '../../../../logic/references/wire.js';
import {linkTo} from '../verseOrder.js';

const QUESTION_LANGUAGES = {eng: 'en', por: 'pt', zht: 'zh'};

const withoutMarkup = (html) => html.replace(/<[^>]*>|&#?\w+;/g, ' ');

/** Each Translation Question, `{text, context, links}`, in its languages. */
export function readQuestions(source) {
  const questions = new Map();
  for (const file of source.paths.filter((name) => name.endsWith('.json'))) {
    const language = QUESTION_LANGUAGES[file.split('/')[0]];
    for (const item of source.json(file)) {
      if (!questions.has(item.reference_id)) {
        const links = item.associations.passage
          .map(({start_ref: start, end_ref: end}) =>
            linkTo(verseRange(Number(start), Number(end))),
          )
          .filter(Boolean);
        questions.set(item.reference_id, {text: {}, context: {}, links});
      }
      const [question, ...answer] = item.content.split('</p>');
      const entry = questions.get(item.reference_id);
      entry.text[language] = withoutMarkup(question);
      entry.context[language] = withoutMarkup(answer.join(' '));
    }
  }
  return [...questions.values()];
}

function clauseDocuments(title, {Content, ContentWithProofs, Proofs = []}) {
  const clauses = [...(ContentWithProofs ?? '').matchAll(/(.*?)\[(\d+)\]/gs)];
  return clauses.map(([, clause, id]) => ({
    text: {en: `${title}. ${clause}`},
    context: {en: Content},
    links: Proofs.filter(({Id}) => Id === Number(id))
      .flatMap(({References}) => References)
      .flatMap((references) => references.split(','))
      .map((osis) => linkTo(fromOsis(osis)))
      .filter(Boolean),
  }));
}

/** Each clause of the Westminster Confession, linked to its proof texts. */
export const readConfession = (source) =>
  source
    .json(source.paths[0])
    .Data.flatMap(({Title, Sections}) =>
      Sections.flatMap((section) => clauseDocuments(Title, section)),
    );

function commentaryRange(book, chapter, heading) {
  const verses = heading.match(/\d+/g)?.map(Number);
  return verses
    ? verseRange(
        verseId(book, chapter, verses[0]),
        verseId(book, chapter, verses.at(-1)),
      )
    : chapterRange(book, chapter);
}

/** Each section of Matthew Henry's commentary, linked to its verses. */
export function readCommentary(source) {
  return source.paths.flatMap((file) => {
    const [, folder, chapter] = /^(.+)\/\w+-(\d+)\.md$/.exec(file) ?? [];
    if (!folder) {
      return [];
    }
    const {book} = parseReference(folder.replaceAll('-', ' '));
    const sections = source.text(file).matchAll(/^## (Verse.*)\n([^#]*)/gm);
    return [...sections].map(([, heading, comment]) => ({
      text: {en: comment},
      links: [linkTo(commentaryRange(book, Number(chapter), heading))].filter(
        Boolean,
      ),
    }));
  });
}
