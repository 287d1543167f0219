import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/useFormat.js';

/** Words a number of bytes in megabytes, rounded up to a tenth. */
export const useSizeLabel = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return bytes =>
    t('library.megabytes', {
      size: format.number(Math.ceil(bytes / 1e5) / 10),
    });
};
