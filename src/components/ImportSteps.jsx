import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDraft } from '../context/useDraft.js';
import { pickText } from '../device/pickText';
import Button from './common/Button';
import ErrorBanner from './common/ErrorBanner';
import Field from './common/Field';
import StepScreen from './common/StepScreen';
import StepTitle from './common/StepTitle';

/**
 * An import in two steps. The first takes pasted text or a file, in the given
 * `words`. What `read(text)` makes of it goes to `Preview` as `list`.
 */
const ImportSteps = ({ draftName, words, read, Preview }) => {
  const [pasted, setPasted] = useState('');
  const draft = useDraft(draftName, {
    values: pasted,
    dirty: Boolean(pasted),
    setValues: setPasted,
  });
  const reading = useMutation({
    mutationFn: async source => {
      const text = await source;
      return text === null ? null : read(text);
    },
    gcTime: 0,
  });

  if (reading.data) {
    return (
      <Preview
        list={reading.data}
        onBack={reading.reset}
        onAdded={draft.discard}
      />
    );
  }
  return (
    <StepScreen
      step={1}
      steps={2}
      footer={
        <Button
          label={words.preview}
          disabled={!pasted.trim()}
          busy={reading.isPending}
          onPress={() => reading.mutate(pasted)}
        />
      }
    >
      <StepTitle titleKey={words.titleKey} text={words.text} />
      <ErrorBanner error={reading.error} />
      <Field
        label={words.label}
        placeholder={words.example}
        multiline
        numberOfLines={8}
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
      />
      <Button
        kind="secondary"
        icon={faFileArrowUp}
        label={words.chooseFile}
        onPress={() => reading.mutate(pickText())}
      />
    </StepScreen>
  );
};

export default ImportSteps;
