const SHORT_DAY = /^(lun|mar|mi[eé]|jue|vie)\.?,? (\d\d?)(?![-:]?\d)/i;
const WEEK = ['lu', 'ma', 'mi', 'ju', 'vi'];
const IN_FULL = { ma: 'martes', ju: 'jueves' };

const readDay = text => {
  const [, name = '', date] = SHORT_DAY.exec(text) ?? [];
  return { name: name.slice(0, 2).toLowerCase(), date: Number(date) };
};

/** Beside "Lun 4" or "Mié 6", "Mar 5" and "Jue 7" are days, and not Mark and Judges. */
export const spellWeekdays = texts => {
  const days = texts.map(readDay);
  const present = new Set(days.map(({ name, date }) => name + date));
  return texts.map((text, line) => {
    const { name, date } = days[line];
    const isBeside = step =>
      present.has(WEEK[WEEK.indexOf(name) + step] + (date + step));
    return IN_FULL[name] && [-1, 1].some(isBeside)
      ? IN_FULL[name] + text.slice(3)
      : text;
  });
};
