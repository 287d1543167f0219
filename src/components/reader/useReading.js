import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { CHAPTERS, chapterOf, parseRef } from '../../rules/bible/references.js';
import { useChapter } from './useChapter.js';
import { useReadingSource } from './useReadingSource.js';

/**
 * Where the reader is, and the text there. The place is kept in English numbering,
 * so it holds when the translation changes; `chapter` is in the translation's own.
 */
export const useReading = ({ start, spoken, onMove }) => {
  const source = useReadingSource();
  const { translation, pack, numberingQuery, numbering } = source;
  // React draws a store's change at once, where state set after a read can miss a frame.
  const [placeStore] = useState(() =>
    createStore(() => ({ ref: start, visit: 0 })),
  );
  const place = useStore(placeStore);

  const ownRef =
    place.translation === translation
      ? place.ownRef
      : numbering?.toOwn(place.ref);
  const chapter = chapterOf(ownRef ?? place.ref);
  const chapters = numbering?.chapters ?? CHAPTERS;
  const index = chapters.indexOf(chapter);
  const [previous, next] =
    index < 0 ? [] : [chapters[index - 1], chapters[index + 1]];

  const spokenChapter =
    spoken && numbering && chapterOf(numbering.toOwn(spoken));
  const [lastSpoken, setLastSpoken] = useState(spokenChapter);
  // The band behind a spoken verse needs the verse on lines of its own.
  const byVerse =
    source.byVerse || [spokenChapter, lastSpoken].includes(chapter);

  const {
    query: blocksQuery,
    text,
    load,
    whenLoaded,
  } = useChapter({
    ...source,
    byVerse,
    chapter,
    likely: [previous, next],
  });

  const visit = useRef(0);
  const move = (target, visits) => {
    const ref = numbering?.toEnglish(target) ?? target;
    visit.current += visits;
    placeStore.setState({
      ref,
      ownRef: target,
      translation,
      visit: visit.current,
    });
    onMove?.(ref);
  };

  // The page turns with the narration, unless the reader has gone elsewhere.
  const followNarration = useEffectEvent(() => {
    if (spokenChapter && spokenChapter !== chapter && lastSpoken === chapter) {
      move(spokenChapter, 1);
    }
    setLastSpoken(spokenChapter);
  });
  useEffect(() => followNarration(), [spokenChapter]);

  return {
    translation,
    pack,
    chapters,
    chapter,
    englishChapter: chapterOf(numbering?.toEnglish(chapter) ?? chapter),
    previous,
    next,
    text,
    place: place.ref,
    verseNumber: ownRef && parseRef(ownRef).start.verse,
    visit: place.visit,
    failed: [numberingQuery, blocksQuery].find(query => query.error),
    toOwn: ref => numbering?.toOwn(ref) ?? ref,
    /** Jumps to a chapter once it is read, so that the page is never blank between two. */
    go: (target, onTurn) =>
      whenLoaded(target, () => {
        move(target, 1);
        onTurn?.();
      }),
    load,
    /** Notes the verse that was scrolled to, or the chapter's top, unless the page has turned since. */
    see: verse =>
      visit.current === place.visit &&
      move(verse ? `${chapter}.${verse.number}` : chapter, 0),
  };
};
