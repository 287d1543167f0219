/**
 * Updates the server's copies, only ever to a higher rev. Gives the data, before
 * and after, of each row. Call it in the ledger's turn.
 */
export const acceptRows = async ({ copies }, rows) => {
  await copies.loadFor(rows);
  const touched = [];
  const newer = rows.filter(row => {
    const copy = copies.get(row.id);
    touched.push(copy?.data, row.data);
    return row.rev > (copy?.rev ?? 0);
  });
  await copies.put(newer);
  return touched;
};
