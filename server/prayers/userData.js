import {selectPrayers} from './createdPrayers.js';

export default async function exportPrayers(db, userId) {
  return {createdPrayers: await selectPrayers(db, userId).execute()};
}
