import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/useFormat.js';

/** Words a tally with a string such as "3 of 1,189 chapters". */
export const useTallyWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (key, { done, possible }) =>
    t(key, {
      count: possible,
      done: format.number(done),
      possible: format.number(possible),
    });
};
