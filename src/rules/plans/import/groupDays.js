const hasRefs = entry => entry.refs.length > 0;
const startOf = entry => entry?.refs[0]?.split('-')[0];

// "Romans" above "Day 1: Romans 1" is a title, and not a day's reading.
const dropTitles = entries => {
  const readings = entries.filter(hasRefs);
  const labelled = readings.filter(entry => entry.isLabelled).length;
  const firstHeading = entries.findIndex(entry => entry.opensDay);
  const beforeHeadings = new Set(entries.slice(0, Math.max(firstHeading, 0)));
  readings.forEach((entry, place) => {
    const next = readings[place + 1];
    const isTitle =
      labelled > readings.length / 2 ||
      beforeHeadings.has(entry) ||
      (startOf(next) === startOf(entry) && !next.isBare);
    if (entry.isBare && !entry.isLabelled && isTitle) {
      Object.assign(entry, { refs: [], isUnmatched: true });
    }
  });
};

// Whether days, as a rule, start beside their label and run on below it.
const runOn = entries => {
  const readings = entries.filter(hasRefs);
  const starts = readings.filter(entry => entry.isLabelled);
  const continued = readings.filter(
    (entry, place) =>
      entry.isLabelled && readings[place + 1]?.isLabelled === false,
  );
  return continued.length > Math.max(starts.length / 2, 1);
};

/**
 * Makes days, `[{refs, number}]`, of a text's entries. An entry is a day unless a
 * day heading gathers several. Entries that prove to be titles become unmatched.
 */
export const groupDays = entries => {
  const daysRunOn = runOn(entries);
  dropTitles(entries);
  const days = [];
  let open = null;

  for (const entry of entries) {
    const joins =
      open &&
      !entry.isLabelled &&
      (open.opensDay ||
        daysRunOn ||
        entry.isPart ||
        entry.indent > open.indent);
    if (hasRefs(entry) && joins) {
      days.at(-1).refs.push(...entry.refs);
    } else if (hasRefs(entry) || entry.opensDay) {
      days.push({ refs: [...entry.refs], number: entry.number, entry });
      open = entry.isLabelled ? entry : null;
    } else if (entry.closesDay) {
      open = null;
    }
  }
  // Numbers that head no reading were probably meant as one.
  for (const { entry } of days.filter(day => !hasRefs(day))) {
    entry.isUnmatched ||= entry.hasNumbers;
  }
  return days.filter(hasRefs);
};
