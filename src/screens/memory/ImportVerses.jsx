import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ErrorBanner from '../../components/common/ErrorBanner';
import Field from '../../components/common/Field';
import StepTitle from '../../components/common/StepTitle';
import { LIMITS } from '../../constants/limits.js';
import { useDraft } from '../../context/useDraft.js';
import { pickFile } from '../../device/pickFile';
import { readVerseList } from '../../rules/memory/importVerses.js';
import ImportPreview from './components/ImportPreview';
import StepScreen from './components/StepScreen';

const readFile = async () => {
  const file = await pickFile(LIMITS.importBytes);
  return file && legacyHookDecode(file.bytes);
};

const ImportVerses = () => {
  const { t, i18n } = useTranslation();
  const [pasted, setPasted] = useState('');
  const draft = useDraft('importVerses', {
    values: pasted,
    dirty: Boolean(pasted),
    setValues: setPasted,
  });
  const reading = useMutation({
    mutationFn: async source => {
      const text = await source;
      return text === null ? null : readVerseList(text, i18n.language);
    },
  });

  if (reading.data) {
    return (
      <ImportPreview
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
          label={t('memory.import.preview')}
          disabled={!pasted.trim()}
          busy={reading.isPending}
          onPress={() => reading.mutate(pasted)}
        />
      }
    >
      <StepTitle
        titleKey="memory.import.question"
        text={t('memory.import.text')}
      />
      <ErrorBanner error={reading.error} />
      <Field
        label={t('memory.import.references')}
        placeholder={t('memory.import.example')}
        multiline
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
      />
      <Button
        kind="secondary"
        icon={faFileArrowUp}
        label={t('memory.import.chooseFile')}
        onPress={() => reading.mutate(readFile())}
      />
    </StepScreen>
  );
};

export default ImportVerses;
