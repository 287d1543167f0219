import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../../context/AppContext';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { languageOf, narrationFor } from '../../../rules/listening/radio.js';

/** How many verses of a playlist fall `toDevice` for want of a recording, and how many are `leftOut`. */
export const useRadioCoverage = (playlist, voice, narrations) => {
  const { i18n } = useTranslation();
  const { device } = useApp();
  const installed = useInstalledPacks();
  const needed = useMemo(
    () =>
      playlist
        .filter(verse => !(voice === 'mine' && verse.recordingKey))
        .filter(verse => !narrationFor(verse, voice, narrations))
        .map(verse => languageOf(verse, installed, i18n.language)),
    [playlist, voice, narrations, installed, i18n.language],
  );
  const languages = [...new Set(needed)];
  const { data: hasVoices } = useQuery({
    queryKey: ['voices', languages],
    queryFn: () => Promise.all(languages.map(device.hasVoice)),
  });

  const count = hasVoice =>
    needed.filter(
      language => hasVoices?.[languages.indexOf(language)] === hasVoice,
    ).length;
  return {
    toDevice: voice === 'device' ? 0 : count(true),
    leftOut: count(false),
  };
};
