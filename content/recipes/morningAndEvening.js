import { findRefs } from '../../src/rules/bible/findRefs.js';
import { updateWording } from '../devotional/updateWording.js';

// These open with several texts, of which the source names only the first.
const FURTHER_TEXTS = {
  '06-13-evening': ['PSA.38.21'],
  '07-12-morning': ['1CO.1.2', '1PE.1.2'],
  '08-30-evening': ['ISA.57.18'],
};

// The opening quotation gives way to the verse in the reader's own translation.
const isKeyPhrase = block => /^“[^]{1,500}”$/.test(block);

const toParagraph = block => {
  // The source keeps a space where a hyphenated word once broke across lines.
  const original = block.replace(/(?<=\w-) (?=\w)/g, '');
  // Updating a poem would break its rhyme and metre.
  if (original.includes('\n')) {
    return { kind: 'poetry', text: original };
  }
  const text = updateWording(original);
  return { kind: 'prose', text, ...(text !== original && { original }) };
};

const toReading = ({
  entry_id: id,
  primary_reference: reference,
  content_blocks: blocks,
}) => {
  const refs = [
    ...reference.osis.flatMap(osis => findRefs(osis)),
    ...(FURTHER_TEXTS[id] ?? []),
  ];
  const body = blocks.slice(blocks.findIndex(block => !isKeyPhrase(block)));
  return [id, { ref: refs[0], refs, paragraphs: body.map(toParagraph) }];
};

export const recipes = [
  {
    id: 'morning-evening',
    kind: 'devotional',
    title: 'Morning and Evening',
    language: 'en',
    bundled: true,
    sources: ['devotional-morning-evening'],
    readParts: async readSource => {
      const [file] = (await readSource('devotional-morning-evening')).values();
      return JSON.parse(file).data.map(toReading);
    },
  },
];
