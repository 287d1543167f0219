import { faDownload } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import {
  useInstalledPacks,
  useReadingTranslation,
} from '../../../context/useLibrary.js';
import { listTranslations } from '../../../rules/bible/translations.js';
import Button from '../../common/Button';
import ChoiceSheet from '../../common/ChoiceSheet';
import MenuPill from '../../common/MenuPill';
import { useReaderPrefs } from '../useReaderPrefs.js';

/** Shows the translation that the user reads in, and switches it. */
const TranslationPill = ({ tight }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, remember] = useReaderPrefs();
  const installed = useInstalledPacks();
  const pack = installed[useReadingTranslation()];
  const [isOpen, setIsOpen] = useState(false);

  const getMore = () => {
    setIsOpen(false);
    navigation.navigate(ROUTES.downloads);
  };

  return (
    pack && (
      <View>
        <MenuPill
          label={pack.abbreviation}
          name={t('bible.pickTranslation', { translation: pack.abbreviation })}
          tight={tight}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <ChoiceSheet
            title={t('bible.translation')}
            options={listTranslations(installed).map(
              ({ id, title, abbreviation }) => ({
                value: id,
                label: title,
                detail: abbreviation,
              }),
            )}
            value={pack.id}
            onChange={translation => remember({ translation })}
            onClose={() => setIsOpen(false)}
            footer={
              <Button
                kind="secondary"
                icon={faDownload}
                label={t('bible.moreTranslations')}
                onPress={getMore}
              />
            }
          />
        )}
      </View>
    )
  );
};

export default memo(TranslationPill);
