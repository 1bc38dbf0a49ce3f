/** For `addColumn('userId', 'text', ownedByUser)`: the row goes with its user. */
export const ownedByUser = (column) =>
  column.notNull().references('users.id').onDelete('cascade');

export const required = (column) => column.notNull();

export const primaryKey = (column) => column.notNull().primaryKey();
