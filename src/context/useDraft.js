import { useEffect, useRef } from 'react';
import { useApp } from './AppContext';
import { useToast } from './ToastContext';

/**
 * Keeps what is typed into a form on this device, and brings it back when the
 * editor next opens. `opened()` gives the record that the text started from, to
 * pass to `records.save`. Call `discard()` after a save.
 */
export const useDraft = (name, { values, dirty, setValues }, record) => {
  const { drafts } = useApp();
  const toast = useToast();
  const opened = useRef(record);
  const isKept = useRef(false);

  useEffect(() => {
    drafts.read(name).then(draft => {
      if (draft && !isKept.current) {
        opened.current = draft.opened;
        setValues(draft.values);
      }
    }, toast.error);
  }, [drafts, name, setValues, toast]);

  useEffect(() => {
    if (dirty) {
      drafts.keep(name, { values, opened: opened.current }).catch(toast.error);
    } else if (isKept.current) {
      drafts.discard(name).catch(toast.error);
    }
    isKept.current = dirty;
  }, [drafts, name, values, dirty, toast]);

  return { opened: () => opened.current, discard: () => drafts.discard(name) };
};
