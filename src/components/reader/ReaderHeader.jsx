import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceSheet from '../common/ChoiceSheet';
import MenuPill from '../common/MenuPill';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { useInstalledPacks } from '../../context/useLibrary.js';
import { listTranslations } from '../../rules/bible/translations.js';
import ChapterPicker from './ChapterPicker';

const ReaderHeader = ({ leading, chapter, translation, onGo }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { bible } = useApp();
  const installed = useInstalledPacks();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const abbreviation = installed[translation]?.abbreviation;

  return (
    <View className="min-h-14 flex-row items-center gap-2">
      {leading}
      <MenuPill
        label={format.ref(chapter)}
        name={t('bible.pickPassage', { passage: format.ref(chapter) })}
        onPress={() => setSheet('chapter')}
      />
      {abbreviation && (
        <MenuPill
          label={abbreviation}
          name={t('bible.pickTranslation', { translation: abbreviation })}
          onPress={() => setSheet('translation')}
        />
      )}
      {sheet === 'chapter' && (
        <ChapterPicker chapter={chapter} onPick={onGo} onClose={close} />
      )}
      {sheet === 'translation' && (
        <ChoiceSheet
          title={t('bible.translation')}
          options={listTranslations(installed).map(pack => ({
            value: pack.id,
            label: pack.title,
            detail: pack.abbreviation,
          }))}
          value={translation}
          onChange={id =>
            bible.remember({ translation: id }).catch(toast.error)
          }
          onClose={close}
        />
      )}
    </View>
  );
};

export default ReaderHeader;
