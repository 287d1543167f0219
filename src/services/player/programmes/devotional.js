import { pickTranslation } from '../../../rules/bible/translations.js';
import {
  asLastTrack,
  asTrack,
  speechItems,
  splitSentences,
} from '../../../rules/listening/items.js';

const LANGUAGE = 'en';

/** A devotional's verse and then its paragraphs. A sentence is skipped as a verse is. */
export const openDevotional = async (
  { readings, library, device, i18n },
  { date, part },
) => {
  const [{ ref, refs, paragraphs }, hasVoice] = await Promise.all([
    readings.devotionalOn(date, part),
    device.hasVoice(LANGUAGE),
  ]);
  const translation = pickTranslation(library.getState().installed);
  const verses = await Promise.all(
    refs.map(each => library.readPassage(translation, each)),
  );
  const texts = [
    verses
      .flat()
      .map(({ text }) => text)
      .join(' '),
    ...paragraphs.map(({ text }) => text),
  ];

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
      subtitle: i18n.t('listening.spurgeon'),
    }),
  );

  return {
    ref,
    items,
    parts: texts.map((_, paragraph) => String(paragraph)),
    itemsOf: paragraph => items.filter(item => item.part === paragraph),
  };
};
