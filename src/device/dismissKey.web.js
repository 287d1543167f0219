// A modal sheet on top answers Escape by itself.
export const onDismissKey = dismiss => {
  const listener = ({ key, target }) =>
    key === 'Escape' && !target.closest('[aria-modal]') && dismiss();
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
};
