import { versesOf } from '../../../rules/bible/chapters.js';
import { describeRef } from '../../../rules/bible/describeRef.js';
import { chapterOf, refContains } from '../../../rules/bible/references.js';
import {
  asTrack,
  narratedItems,
  speechItems,
  voiceLanguage,
} from '../../../rules/listening/items.js';

/** The recording of what a chapter holds of a passage, both in the translation's own numbering. */
export const narrate = async (
  { library, narration },
  { id, chapters },
  { chapter, passage, announced, isOffline },
) => {
  const recording = chapters.get(chapter);
  if (!recording || (isOffline && !recording.isDownloaded)) {
    return [];
  }
  const timings = (await (await library.open(id)).read(chapter)) ?? [];
  return narratedItems(
    { chapter, timings, ...narration.sourceOf(id, recording.name) },
    {
      isWanted: verse => passage === chapter || refContains(passage, verse),
      announced,
    },
  );
};

/** Reads a translation aloud: by its narrator where there is a recording, else by the device. */
export const openScripture = async (account, translation, failedParts) => {
  const { library, narration, i18n } = account;
  const [numbering, narrations] = await Promise.all([
    library.readNumbering(translation),
    narration.list(),
  ]);
  const { abbreviation, language } = library.getState().installed[translation];
  const recorded = narrations.find(each => each.translation === translation);

  const speak = async (chapter, passage) =>
    versesOf(chapter, await library.readChapter(translation, chapter))
      .filter(({ ref }) => passage === chapter || refContains(passage, ref))
      .flatMap(({ ref, text }) => speechItems(text, language, ref));

  /** One track, for a passage within one chapter. */
  const trackOf = async (part, passage) => {
    const chapter = chapterOf(passage);
    const narrated =
      recorded && !failedParts.includes(part)
        ? await narrate(account, recorded, {
            chapter,
            passage,
            announced: true,
            isOffline: failedParts.length > 0,
          })
        : [];
    const [items, voice] =
      narrated.length > 0
        ? [narrated, recorded.narrator]
        : [await speak(chapter, passage), i18n.t('listening.deviceVoice')];
    return asTrack(items, {
      part,
      title: describeRef(passage, i18n.t),
      subtitle: `${abbreviation} · ${voice}`,
    });
  };

  return { numbering, trackOf, languageOf: () => voiceLanguage(language) };
};
