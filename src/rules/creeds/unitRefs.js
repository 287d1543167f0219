// A unit is a question, article or section of a document, or a whole short creed.
// Its reference, "wsc/question/12", says enough to name it without the pack.

const UNIT_REF = /^\w{1,20}\/(?:question|article|section|whole)\/[\w.-]{1,10}$/;

export const isUnitRef = ref => UNIT_REF.test(ref);

export const unitRef = (creedId, noun, number) =>
  `${creedId}/${noun}/${number}`;

export const parseUnitRef = ref => {
  const [creedId, noun, number] = ref.split('/');
  return { creedId, noun, number };
};

/** A preface is unit 0, and a short creed is one whole. */
export const isNumberedUnit = ref => !/\/whole\/|\/0$/.test(ref);

/** A stretch of units as people say it, such as "Questions 4–6". */
export const describeUnits = (refs, t) => {
  const { noun, number } = parseUnitRef(refs[0]);
  const last = parseUnitRef(refs.at(-1)).number;
  if (last === '0') {
    return t('creeds.preface');
  }
  return t(`creeds.units.${noun}`, {
    count: refs.length,
    numbers: number === last ? number : `${number}–${last}`,
  });
};
