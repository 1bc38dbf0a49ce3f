import {findAnswer} from './answers.js';

export default {
  kind: 'answer',
  async find(db, userId, id) {
    const saved = await findAnswer(db, userId, {id});
    return (
      saved &&
      [
        `Question: ${saved.question}`,
        `Answer (${saved.source}): ${saved.answer}`,
        saved.traditionsNote && `Traditions: ${saved.traditionsNote}`,
        `References: ${saved.references.join('; ')}`,
      ]
        .filter(Boolean)
        .join('\n')
    );
  },
};
