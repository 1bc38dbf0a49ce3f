import {searchWords} from '../../logic/journal/search';
import {selectRecords} from './replica';

/** The newest entries of a kind, or of all when it is null, that match. */
export function readEntries({kind, query, limit}) {
  const words = searchWords(query);
  const conditions = [
    'kind = coalesce(?, kind)',
    ...words.map(() => 'instr(searchText, ?)'),
  ];
  return selectRecords(
    'journal',
    `WHERE ${conditions.join(' AND ')} ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [kind, ...words, limit],
  );
}

export const readEntry = async (id) =>
  (await selectRecords('journal', 'WHERE id = ?', [id]))[0];

/** Texts that lost to another device's edit, newest first. */
export const readRecovered = (limit) =>
  selectRecords('recovered', 'ORDER BY updatedAt DESC LIMIT ?', [limit]);
