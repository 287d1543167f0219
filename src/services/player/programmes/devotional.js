import { pickTranslation } from '../../../rules/bible/translations.js';
import {
  asLastTrack,
  asTrack,
  speechItems,
  splitSentences,
} from '../../../rules/listening/items.js';
import { psalmFor } from '../../../rules/readings/dailyPsalms.js';

const LANGUAGE = 'en';

const readSpurgeon = async ({ readings, i18n }, { date, part }, readVerses) => {
  const { ref, refs, paragraphs } = await readings.devotionalOn(date, part);
  const verses = await Promise.all(refs.map(readVerses));
  return {
    ref,
    texts: [verses.flat().join(' '), ...paragraphs.map(({ text }) => text)],
    subtitle: i18n.t('listening.spurgeon'),
  };
};

const readPsalm = async ({ i18n }, { date, part }, readVerses) => {
  const ref = psalmFor(date, part);
  return {
    ref,
    texts: await readVerses(ref),
    subtitle: i18n.t(`readings.psalmFor.${part}`),
  };
};

/**
 * A devotional's verse and then its paragraphs, or without Spurgeon the day's psalm.
 * A sentence is skipped as a verse is.
 */
export const openDevotional = async (account, { date, part }) => {
  const { readings, library, device, i18n } = account;
  const [hasSpurgeon, hasVoice] = await Promise.all([
    readings.hasSpurgeon(),
    device.hasVoice(LANGUAGE),
  ]);
  const translation = pickTranslation(library.getState().installed);
  const readVerses = async passage =>
    (await library.readPassage(translation, passage)).map(({ text }) => text);
  const read = hasSpurgeon ? readSpurgeon : readPsalm;
  const { ref, texts, subtitle } = await read(
    account,
    { date, part },
    readVerses,
  );

  const sentences = texts.flatMap((text, paragraph) =>
    splitSentences(text)
      .flatMap((sentence, index) =>
        speechItems(sentence, LANGUAGE, `${paragraph}/${index}`),
      )
      .map(item => ({ ...item, part: String(paragraph) })),
  );
  const items = asLastTrack(
    asTrack(sentences, {
      kind: hasVoice ? 'speech' : 'reading',
      title: i18n.t(`listening.devotionals.${part}`),
      subtitle,
    }),
  );

  return {
    ref,
    subtitle,
    items,
    parts: texts.map((_, paragraph) => String(paragraph)),
    itemsOf: paragraph => items.filter(item => item.part === paragraph),
  };
};
