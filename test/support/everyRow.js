/** Every row of the database, as `table {json}`. */
export const everyRow = async db => {
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    const found = await db.selectFrom(name).selectAll().execute();
    rows.push(...found.map(row => `${name} ${JSON.stringify(row)}`));
  }
  return rows;
};
