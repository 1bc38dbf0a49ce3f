import {allAnswers} from './answers.js';

export default async function exportAnswers(db, userId) {
  return {askAnswers: await allAnswers(db, userId)};
}
