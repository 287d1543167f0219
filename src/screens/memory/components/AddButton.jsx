import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

/** Adds those of the looked-up `verses` that can be added. */
const AddButton = ({ verses = [], onAdded }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();
  const ready = verses.filter(verse => !verse.problem);
  const count = ready.length;
  const passage = useVersePassage(count === 1 ? ready[0] : null);
  const adding = useMutation({
    mutationFn: () => memory.addMany(ready),
    onSuccess: () => {
      toast.success(
        t(passage ? 'memory.added' : 'memory.add.addedMany', {
          passage,
          count,
        }),
      );
      return onAdded();
    },
  });
  const label = passage ? 'memory.add.one' : 'memory.add.many';

  return (
    <>
      <ErrorBanner error={adding.error} />
      <Button
        label={t(count > 0 ? label : 'common.add', { passage, count })}
        disabled={count === 0}
        busy={adding.isPending}
        onPress={adding.mutate}
      />
    </>
  );
};

export default AddButton;
