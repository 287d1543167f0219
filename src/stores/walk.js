import { createStore } from 'zustand/vanilla';

/**
 * The walk through the day's habits that Today's one button starts. State: the habit
 * that it has `opened`, whether it `goesOn` to the next by itself, and the habits
 * `putOff` today, oldest first.
 */
export const createWalkStore = ({ habits, clock, onClose }) => {
  const store = createStore(() => ({
    opened: null,
    goesOn: false,
    putOff: [],
  }));

  onClose(
    clock.subscribe(
      (now, before) =>
        now.today !== before.today && store.setState({ putOff: [] }),
    ),
  );

  const hasFinished = kind =>
    store.getState().opened === kind &&
    !habits.getState().pending.includes(kind);

  /** Today is in front again. A habit that was left unfinished ends the walk. */
  const comeBack = () => {
    const { opened, putOff } = store.getState();
    if (!opened) {
      return;
    }
    const isFinished = hasFinished(opened);
    const others = putOff.filter(kind => kind !== opened);
    store.setState({
      opened: null,
      goesOn: isFinished && habits.getState().pending.length > 0,
      putOff: isFinished ? others : [...others, opened],
    });
  };

  const open = kind => store.setState({ opened: kind, goesOn: false });

  return { ...store, open, hasFinished, comeBack };
};
