import { plainText, toUnit } from './toUnit.js';

// The source numbers the joint third and fourth head "3&4", and the fifth "4".
const DORT_HEADS = [
  ['1', 'First Head'],
  ['2', 'Second Head'],
  ['3-4', 'Third and Fourth Heads'],
  ['5', 'Fifth Head'],
];

export const readDort = json =>
  JSON.parse(json).data.units.flatMap(({ title, children }, index) => {
    const [head, name] = DORT_HEADS[index];
    return children.map(({ number, content }) => ({
      number: `${head}.${number.replace('A', '')}`,
      chapter: `${name}: ${title}`,
      // These open with the error itself, and do not say that it is one.
      isRejected: number.startsWith('R') || undefined,
      ...toUnit({ text: content.replace(/ ?Page 13/, '') }),
    }));
  });

export const readBaptistCatechism = json =>
  JSON.parse(json).data.map(item => ({
    number: item.item_id,
    ...toUnit({
      question: item.question,
      text: (item.answer_with_proofs ?? item.answer).replace(
        / ?Mat\. 12:40\./,
        '',
      ),
      verses: Object.fromEntries(
        (item.proofs ?? []).map(({ id, references }) => [
          id,
          references.flatMap(({ osis }) => osis),
        ]),
      ),
    }),
  }));

export const readAugsburg = json =>
  Object.entries(JSON.parse(json).text).map(([number, article]) => {
    const [heading, ...paragraphs] = Object.values(article);
    return {
      number,
      title: plainText(heading).replace(/^Article \w+[:.] |\.$/g, ''),
      ...toUnit({ text: paragraphs.join('\n\n') }),
    };
  });
