import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { shareText } from '../device/share';

/** Shares a text, and says so when it went to the clipboard instead. */
export const useShareText = () => {
  const { t } = useTranslation();
  const toast = useToast();
  return text =>
    shareText(text).then(
      outcome => outcome === 'copied' && toast.success(t('common.copied')),
      toast.error,
    );
};
