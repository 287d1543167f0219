/**
 * A query that runs so often that building it each time shows in a profile. It
 * is compiled once, and its parameters are given in the order of the SQL.
 */
export const prepared = (db, build) => {
  const compiled = build(db, '').compile();
  return async (...parameters) =>
    (await db.executeQuery({ ...compiled, parameters })).rows;
};
