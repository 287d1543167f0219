/** A document as a plan's days: `pace` units a day, or a short creed on `pace` days. */
export const creedDays = ({ units }, pace) => {
  const refs = units.map(unit => unit.ref);
  return refs.length === 1
    ? Array(pace).fill(refs)
    : Array.from({ length: Math.ceil(refs.length / pace) }, (_, day) =>
        refs.slice(day * pace, (day + 1) * pace),
      );
};
