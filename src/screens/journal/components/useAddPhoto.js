import { useMutation } from '@tanstack/react-query';
import { useApp } from '../../../context/AppContext';
import { redrawPhoto } from '../../../device/redrawPhoto';
import { Refusal } from '../../../rules/Refusal.js';

const refuse = cause => {
  throw cause instanceof Refusal
    ? cause
    : new Refusal('journal.errors.notAPhoto', undefined, { cause });
};

/** The mutation that redraws and seals a picked photo, and hands its key to `onAdded`. */
export const useAddPhoto = onAdded => {
  const { media } = useApp();

  return useMutation({
    mutationFn: ({ uri, discard }) =>
      redrawPhoto(uri).finally(discard).then(media.add, refuse),
    onSuccess: onAdded,
  });
};
