export const required = column => column.notNull();

/** A `userId` column whose rows go when the account is deleted. */
export const ownedByUser = column =>
  column.notNull().references('users.id').onDelete('cascade');
