/** The numberings of these translations, by id. An imported verse's may not be installed. */
export const readNumberings = async (library, ids) => {
  const { installed } = library.getState();
  return new Map(
    await Promise.all(
      [...new Set(ids)]
        .filter(id => installed[id])
        .map(async id => [id, await library.readNumbering(id)]),
    ),
  );
};

/** A verse's reference with the numbers that its translation prints, where those are known. */
export const ownRefOf = ({ translation, ref }, numberings) =>
  numberings?.get(translation)?.toOwn(ref) ?? ref;
