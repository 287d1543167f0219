import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

// Text fields are left out, since focusing one raises the keyboard.
const CONTROLS = '[role=main] :focus-visible:not(input, textarea)';

// The controls that the keyboard has been on, the latest last.
let trail = [];

const rememberFocus = ({ target }) => {
  if (target.matches(CONTROLS)) {
    trail = trail.filter(each => each.isConnected && each !== target);
    trail.push(target);
  }
};

// The controls of a hidden screen refuse the focus.
const restoreFocus = () =>
  document.activeElement === document.body &&
  trail.findLast(control => {
    control.focus({ preventScroll: true });
    return document.activeElement === control;
  });

/**
 * Gives the page the app's language. Call the result when the screen changes: it
 * puts the keyboard's focus back where it was on that screen.
 */
export const useBrowserPage = () => {
  const { language } = useTranslation().i18n;

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    document.addEventListener('focusin', rememberFocus);
    return () => document.removeEventListener('focusin', rememberFocus);
  }, []);

  return restoreFocus;
};
