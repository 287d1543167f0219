/** The locale, a clock that `setTime` moves, and `wake` for a return to the app. */
export const surroundings = ({ locale = 'en-US', time }) => {
  const listeners = new Set();
  let fixedTime = time && new Date(time).getTime();
  const wake = () => listeners.forEach(listener => listener());

  return {
    getLocale: () => locale,
    now: () => fixedTime ?? Date.now(),
    onWake: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    wake,
    setTime: next => {
      fixedTime = new Date(next).getTime();
      wake();
    },
  };
};
