import {contentWords, termsOfWord} from './text/terms.js';

/** Numbers the terms of one language, and counts the documents with each. */
export class Vocabulary {
  terms = [];
  documentCounts = [];
  documentTotal = 0;
  #ids = new Map();
  #idsByWord = new Map();

  constructor(language) {
    this.language = language;
  }

  #idOf(term) {
    if (!this.#ids.has(term)) {
      this.#ids.set(term, this.terms.push(term) - 1);
      this.documentCounts.push(0);
    }
    return this.#ids.get(term);
  }

  #idsOf(word) {
    let ids = this.#idsByWord.get(word);
    if (!ids) {
      ids = termsOfWord(word, this.language).map((term) => this.#idOf(term));
      this.#idsByWord.set(word, ids);
    }
    return ids;
  }

  /** A document's `[text, weight]` parts as term ids and weighted counts. */
  count(parts) {
    const counts = new Map();
    for (const [text, weight] of parts) {
      for (const word of contentWords(text, this.language)) {
        for (const id of this.#idsOf(word)) {
          counts.set(id, (counts.get(id) ?? 0) + weight);
        }
      }
    }
    return {
      ids: Int32Array.from(counts.keys()),
      counts: Float32Array.from(counts.values()),
    };
  }

  /** Lets a counted document bear on how rare its terms are. */
  observe({ids}) {
    this.documentTotal += 1;
    ids.forEach((id) => (this.documentCounts[id] += 1));
  }

  /** Inverse document frequency. */
  rarity(id) {
    return Math.log(1 + this.documentTotal / (this.documentCounts[id] + 5));
  }
}
