import { useEffect, useEffectEvent, useState } from 'react';
import { useInstalledPacks } from '../../context/useLibrary.js';
import { afterTap, firstVerseOf } from '../../rules/bible/selection.js';
import { CROSS_REFS } from '../../rules/packs/studyPacks.js';

/** The verses that the reader has selected, and the one that the study pane is about. */
export const useVerseFocus = ({ text, place, visit }, panes, firstTab) => {
  const [focus, setFocus] = useState({});
  const hasCrossRefs = Boolean(useInstalledPacks()[CROSS_REFS]);
  const [tab, setTab] = useState(
    firstTab ?? (hasCrossRefs ? 'crossRefs' : 'notes'),
  );
  // Turning to another chapter lets go of both.
  const { selection, studied } = focus.visit === visit ? focus : {};
  const set = values => setFocus({ ...values, visit });

  const study = (ref, wantedTab = tab) => {
    set({ studied: ref });
    setTab(wantedTab);
    panes.setIsStudying(true);
  };

  // The drawer may cover the verse in view, and a chosen verse is brought above it.
  const choosePlace = useEffectEvent(
    () => studied || set({ selection, studied: firstVerseOf(place) }),
  );
  useEffect(() => {
    if (panes.isDrawer) {
      choosePlace();
    }
  }, [panes.isDrawer]);

  const select = ref =>
    set({
      studied: ref,
      selection: afterTap(
        selection,
        ref,
        text.verses.map(verse => verse.ref),
      ),
    });

  return {
    selection,
    /** The verse last tapped or stepped to. */
    chosen: studied,
    studied: firstVerseOf(studied ?? place),
    tab,
    setTab,
    study,
    // With the drawer open there is no room for the menu, so a tap moves the drawer's verse.
    tap: ref => (panes.isDrawer ? study(ref) : select(ref)),
    unselect: () => set({ studied }),
    followScroll: () => studied && set({ selection }),
  };
};
