import { useTranslation } from 'react-i18next';
import { useInstalledPacks } from '../../../context/useLibrary.js';

/** The playlists and voices on offer. A playlist's `choices` are the settings that pick it. */
export const useRadioChoices = (verses, narrations) => {
  const { t } = useTranslation();
  const installed = useInstalledPacks();
  const collections = [
    ...new Set(verses.flatMap(verse => verse.collections)),
  ].sort();
  const recorded = verses.filter(verse => verse.recordingKey).length;

  return {
    playlists: [
      ...['all', 'due'].map(playlist => ({
        value: playlist,
        label: t(`listening.playlists.${playlist}`),
        choices: { playlist, collection: null },
      })),
      ...collections.map(collection => ({
        value: `collection${collection}`,
        label: collection,
        choices: { playlist: 'collection', collection },
      })),
    ],
    voices: [
      ...narrations
        .filter(({ translation }) => installed[translation])
        .map(({ id, narrator, translation }) => ({
          value: id,
          label: `${installed[translation].abbreviation} · ${narrator}`,
          detail: t('listening.radio.readsOnly', {
            translation: installed[translation].title,
          }),
        })),
      { value: 'device', label: t('listening.deviceVoice') },
      {
        value: 'mine',
        label: t('listening.myRecording'),
        detail: recorded
          ? t('listening.verses', { count: recorded })
          : t('listening.radio.recordFirst'),
        disabled: recorded === 0,
      },
    ],
  };
};
