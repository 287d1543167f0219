import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { listNarrations } from '../rules/listening/narrations.js';
import { isActive } from '../stores/player.js';
import { useApp } from './AppContext';
import { useInstalledPacks, usePackQuery } from './useLibrary.js';

// The screen itself gets the processor first.
const WARM_UP_AFTER_MS = 400;

/** A part of the player's state. The position changes many times a second, so select little. */
export const usePlayer = select => useStore(useApp().player, select);

/** The Bible verse that the player is at, in its translation's own numbering. */
export const verseOf = state =>
  isActive(state) && state.programme.translation
    ? (state.ref ?? state.item.marks[0]?.ref ?? null)
    : null;

/** The verse being read aloud, in English numbering; null when none is. */
export const useSpokenVerse = () => {
  const verse = usePlayer(verseOf);
  const translation = usePlayer(state => state.programme?.translation);
  const { data: numbering } = usePackQuery(
    translation,
    ['numbering'],
    library => library.readNumbering(translation),
  );
  return verse && numbering ? numbering.toEnglish(verse) : null;
};

/** Readies the player on a screen from which it may be started. */
export const useWarmPlayer = () => {
  const { player } = useApp();
  useEffect(() => {
    // What fails here fails again on the tap, which reports it.
    const timer = setTimeout(
      () => player.warmUp().catch(() => {}),
      WARM_UP_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [player]);
};

/** The narrations that can be played; undefined while they are looked up. */
export const useNarrations = () => {
  const { narration } = useApp();
  const installed = useInstalledPacks();
  const { offered, downloaded } = useStore(narration);
  const [isListed, setIsListed] = useState(false);
  useEffect(() => {
    narration.list().finally(() => setIsListed(true));
  }, [narration]);

  return useMemo(
    () =>
      isListed ? listNarrations(installed, { offered, downloaded }) : undefined,
    [isListed, installed, offered, downloaded],
  );
};
