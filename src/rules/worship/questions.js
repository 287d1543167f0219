import {
  CHAPTERS,
  chapterOf,
  compareRefs,
  parseRef,
} from '../bible/references.js';

// Each kind of writing runs from here to the next line's start.
const KINDS = [
  ['GEN.1', 'story'],
  ['EXO.20', 'law'],
  ['EXO.32', 'story'],
  ['EXO.35', 'law'],
  ['NUM.10', 'story'],
  ['NUM.26', 'law'],
  ['JOS.1', 'story'],
  ['JOB.3', 'poem'],
  ['PRO.1', 'wisdom'],
  ['SNG.1', 'poem'],
  ['ISA.1', 'prophecy'],
  ['DAN.1', 'story'],
  ['DAN.7', 'prophecy'],
  ['JON.1', 'story'],
  ['MIC.1', 'prophecy'],
  ['MAT.1', 'gospel'],
  ['ACT.1', 'story'],
  ['ROM.1', 'letter'],
  ['REV.1', 'prophecy'],
];
const WORDINGS = { look: 2, think: 5, live: 7 };

/** Three questions on a reading, as `{step, key}`: what it says, means and asks of us. */
export const questionsOn = reading => {
  const [, kind] = KINDS.findLast(([from]) => compareRefs(from, reading) <= 0);
  const turn =
    CHAPTERS.indexOf(chapterOf(reading)) + parseRef(reading).start.verse;
  return Object.entries(WORDINGS).map(([step, count]) => ({
    step,
    key: `worship.questions.${step === 'look' ? kind : step}.${turn % count}`,
  }));
};
