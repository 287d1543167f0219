import { useFormat } from '../../../context/useFormat.js';

/** Words a moment as "Thursday, January 7, 6:00 PM". */
export const useDescribeMoment = () => {
  const format = useFormat();
  return moment => `${format.moment(moment, 'full')}, ${format.moment(moment)}`;
};
