import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../rules/Refusal.js';

const ToastContext = createContext(null);
const ShownToastContext = createContext(null);

export const useToast = () => useContext(ToastContext);
export const useShownToast = () => useContext(ShownToastContext);

export const ToastProvider = ({ children }) => {
  const { t } = useTranslation();
  // A toast that `returns` gives way to others, and shows again after them.
  const [{ passing, waiting }, setToasts] = useState({});

  const toast = useMemo(() => {
    const show = next =>
      setToasts(now =>
        next.returns ? { waiting: next } : { ...now, passing: next },
      );
    const error = failure =>
      show({ kind: 'error', text: describeError(failure, t) });
    return {
      /** Shows `{kind, text, action?: {label, onPress}, stays?, returns?}`. */
      show,
      hide: () =>
        setToasts(now => (now.passing ? { waiting: now.waiting } : {})),
      success: (text, action) => show({ kind: 'success', text, action }),
      /** Words any failure, so that `.catch(toast.error)` is enough. */
      error,
      undoable: (text, undo) =>
        show({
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
      <ShownToastContext.Provider value={passing ?? waiting}>
        {children}
      </ShownToastContext.Provider>
    </ToastContext.Provider>
  );
};
