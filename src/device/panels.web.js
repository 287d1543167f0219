// A modal sheet on top answers Escape by itself.
export const onDismissKey = dismiss => {
  const listener = ({ key, target }) =>
    key === 'Escape' && !target.closest('[aria-modal]') && dismiss();
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
};

/** Gives the function that hands the keyboard back. */
export const takeFocus = panel => {
  const opener = document.activeElement;
  panel.focus({ preventScroll: true });
  return () =>
    document.activeElement === document.body &&
    opener.focus({ preventScroll: true });
};
