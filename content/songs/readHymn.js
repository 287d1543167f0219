// Chords stand inside words, as in "A[G]mazing".
const withoutChords = text =>
  text
    .replace(/\[[^\]]*\]/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(/^ | $/gm, '');

const capitalize = name =>
  name.toLowerCase().replace(/(^| )\S/g, start => start.toUpperCase());

export const readHymn = json => {
  const { id, tune, meter, texts } = JSON.parse(json);
  const { title, author, translator, year, stanzas, chorus } = texts.en;
  return {
    ref: id,
    title,
    credit: [author, translator && `tr. ${translator}`, year]
      .filter(Boolean)
      .join(', '),
    metre: meter,
    tunes: [capitalize(tune)],
    stanzas: stanzas.map(withoutChords),
    chorus: chorus ? withoutChords(chorus) : null,
  };
};
