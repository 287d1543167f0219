import { describeRef } from '../../../rules/bible/describeRef.js';
import { chaptersIn } from '../../../rules/bible/references.js';
import { asTrack, speechItems } from '../../../rules/listening/items.js';
import {
  languageOf,
  narrationFor,
  pickVoice,
  playlistOf,
  withPauses,
} from '../../../rules/listening/radio.js';
import { ownRefOf, readNumberings } from '../../../rules/memory/ownNumbers.js';
import { narrate } from './scripture.js';

/** Memory verses with a pause after each. A verse that nothing can read is left out. */
export const openRadio = async (account, prefs, failedParts) => {
  const { records, library, media, device, clock, i18n } = account;
  const [all, narrations] = await Promise.all([
    records.list('memoryVerses'),
    account.narration.list(),
  ]);
  const playlist = playlistOf(all, prefs, clock.today());
  const verses = new Map(playlist.map(verse => [verse.id, verse]));
  const voice = pickVoice(prefs.voice, narrations, all);
  const numberings = await readNumberings(
    library,
    playlist.map(verse => verse.translation),
  );

  const languageFor = id =>
    languageOf(verses.get(id), library.getState().installed, i18n.language);

  const byMe = async ({ recordingKey, recordingMs }) => {
    // A recording may be locked, or not yet on this device.
    const uri =
      voice === 'mine' &&
      recordingKey &&
      (await media.uriOf(recordingKey).catch(() => null));
    return (
      uri && {
        items: [{ kind: 'audio', uri, durationMs: recordingMs }],
        subtitle: i18n.t('listening.myRecording'),
      }
    );
  };

  // The user's own recording fails for its format, and a narrator's for the connection.
  const isOffline = failedParts.some(
    id => !(voice === 'mine' && verses.get(id)?.recordingKey),
  );

  const byNarrator = async (verse, passage) => {
    const narration = narrationFor(verse, voice, narrations);
    if (!narration) {
      return null;
    }
    const stretches = await Promise.all(
      chaptersIn(passage).map(chapter =>
        narrate(account, narration, { chapter, passage, isOffline }),
      ),
    );
    const isWhole =
      stretches.length > 0 && stretches.every(items => items.length > 0);
    return isWhole && { items: stretches.flat(), subtitle: narration.narrator };
  };

  const byDevice = async ({ id, text }) =>
    (await device.hasVoice(languageFor(id))) && {
      items: speechItems(text, languageFor(id)),
      subtitle: i18n.t('listening.deviceVoice'),
    };

  const itemsOf = async id => {
    const verse = verses.get(id);
    const passage = ownRefOf(verse, numberings);
    const recorded =
      !failedParts.includes(id) &&
      ((await byMe(verse)) || (await byNarrator(verse, passage)));
    const reading = recorded || (await byDevice(verse));
    return reading
      ? asTrack(withPauses(reading.items, verse.ref, prefs), {
          part: id,
          title: describeRef(passage, i18n.t),
          subtitle: reading.subtitle,
        })
      : [];
  };

  return {
    parts: [...verses.keys()],
    loop: prefs.loop,
    itemsOf,
    languageOf: languageFor,
  };
};
