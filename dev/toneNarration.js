import fs from 'node:fs';
import path from 'node:path';
import { addNarration } from '../cli/narration.js';
import { versesIn } from '../src/rules/bible/references.js';
import { createWave } from '../src/rules/listening/wave.js';

const LEAD_IN_MS = 2800;
const VERSE_MS = 7000;

const stamp = ms => new Date(ms).toISOString().slice(11, 23);
const startOf = index => LEAD_IN_MS + index * VERSE_MS;

/** A timing file for these chapters. `addressOf` says where each one's recording is. */
export const timingFile = (chapters, addressOf) =>
  JSON.stringify({
    groups: chapters.map(chapter => ({
      documents: [{ docid: addressOf(chapter) }],
      records: versesIn(chapter).map((verse, index) => ({
        references: [
          [`${stamp(startOf(index))} --> ${stamp(startOf(index + 1))}`],
          [verse.replace('.', ' ').replace('.', ':')],
        ],
      })),
    })),
  });

/** Narrates chapters of the World English Bible with a hum, by the way that a licensee takes. */
export const addToneNarration = (DATA_DIR, chapters = ['PSA.23', 'PSA.24']) => {
  const from = fs.mkdtempSync(path.join(DATA_DIR, 'tones-'));
  for (const chapter of chapters) {
    const { bytes, samples } = createWave(startOf(versesIn(chapter).length));
    samples.forEach(
      (level, index) => (samples[index] = level + 20 * Math.sin(index / 6)),
    );
    fs.writeFileSync(path.join(from, `${chapter}.wav`), bytes);
  }
  fs.writeFileSync(
    path.join(from, 'tones.timing.json'),
    timingFile(chapters, chapter => `${chapter}.wav`),
  );
  return addNarration(
    { DATA_DIR },
    { from, translation: 'web', narrator: 'Test tone' },
  );
};
