import {selectPrayers} from './createdPrayers.js';

export default {
  kind: 'prayer',
  async find(db, userId, id) {
    const prayer = await selectPrayers(db, userId)
      .where('id', '=', id)
      .executeTakeFirst();
    return (
      prayer &&
      [
        `Feeling: ${prayer.feeling}`,
        `Note: ${prayer.note}`,
        `Prayer (${prayer.source}): ${prayer.text}`,
      ].join('\n')
    );
  },
};
