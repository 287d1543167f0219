import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../rules/Refusal.js';

const ToastContext = createContext(null);
const ShownToastContext = createContext(null);

export const useToast = () => useContext(ToastContext);
export const useShownToast = () => useContext(ShownToastContext);

export const ToastProvider = ({ children }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(null);

  const toast = useMemo(() => {
    const error = failure =>
      setShown({ kind: 'error', text: describeError(failure, t) });
    return {
      /** Shows `{kind, text, action?: {label, onPress}, stays?}`. */
      show: setShown,
      hide: () => setShown(null),
      success: (text, action) => setShown({ kind: 'success', text, action }),
      /** Words any failure, so that `.catch(toast.error)` is enough. */
      error,
      undoable: (text, undo) =>
        setShown({
          kind: 'info',
          text,
          action: {
            label: t('common.undo'),
            onPress: () => undo().catch(error),
          },
        }),
    };
  }, [t]);

  return (
    <ToastContext.Provider value={toast}>
      <ShownToastContext.Provider value={shown}>
        {children}
      </ShownToastContext.Provider>
    </ToastContext.Provider>
  );
};
