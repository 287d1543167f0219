/** The id of the translation among `packs` that an item's `source` names, or else the `chosen`. */
export const translationOf = ({ source, text }, packs, chosen) => {
  const name = source?.toLowerCase();
  const pack = packs.find(({ id, abbreviation }) =>
    [id, abbreviation.toLowerCase()].includes(name),
  );
  // Words that the user brings keep their own translation's name, or none.
  return pack?.id ?? (text ? (name ?? '') : chosen);
};
