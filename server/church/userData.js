import {listAdministered} from './churches.js';
import {findMembership} from './members.js';

export default async function exportChurches(db, userId) {
  const administered = await listAdministered(db, userId);
  return {
    churchMembership: (await findMembership(db, userId)) ?? null,
    administeredChurches: administered.map(({id, name}) => ({id, name})),
  };
}
