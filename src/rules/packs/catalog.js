const SECTIONS = {
  bibles: ['bible'],
  commentaries: ['commentary'],
  study: ['crossrefs', 'lexicon', 'dictionary', 'topics'],
  readings: [],
};

export const isAudio = ({ kind }) => ['narration', 'recordings'].includes(kind);

const sectionOf = ({ kind }) =>
  Object.keys(SECTIONS).find(name => SECTIONS[name].includes(kind)) ??
  'readings';

/**
 * Every pack that the device or the server knows of, by id. Each has a `status`:
 * missing, building, available, outdated, installed, or bundled with the app.
 */
export const mergeCatalog = (installed, catalog) => {
  const { packs = [], building = [], missing = [] } = catalog ?? {};
  const all = {};
  missing.forEach(pack => (all[pack.id] = { ...pack, status: 'missing' }));
  building.forEach(pack => (all[pack.id] = { ...pack, status: 'building' }));
  packs.forEach(pack => (all[pack.id] = { ...pack, status: 'available' }));

  for (const pack of Object.values(installed)) {
    const offered = all[pack.id];
    const isRemovable = !pack.bundledVersion;
    all[pack.id] =
      offered?.version && offered.version !== pack.version
        ? { ...offered, isRemovable, status: 'outdated' }
        : {
            ...pack,
            isRemovable,
            status: isRemovable ? 'installed' : 'bundled',
          };
  }
  return all;
};

/** Sorts packs into `{name, packs}`, those in the user's language first. */
export const intoSections = (packs, language) =>
  Object.keys(SECTIONS)
    .map(name => ({
      name,
      packs: packs
        .filter(pack => sectionOf(pack) === name)
        .sort(
          (a, b) =>
            (b.language === language) - (a.language === language) ||
            (a.title < b.title ? -1 : 1),
        ),
    }))
    .filter(section => section.packs.length > 0);

/** The credits of some packs, each source once. */
export const listCredits = packs => [
  ...new Map(
    packs
      .flatMap(({ credits = [] }) => credits)
      .map(credit => [credit.title, credit]),
  ).values(),
];
