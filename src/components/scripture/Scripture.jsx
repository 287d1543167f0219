import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/useFormat.js';
import {
  useInstalledPacks,
  usePassage,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { describeError } from '../../rules/Refusal.js';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import VerseMenu from './VerseMenu';

/**
 * A passage's text and reference, in the reader's translation unless one is
 * given. A press opens the verse menu. `onGrove` is for a feature card.
 */
const Scripture = ({
  passage,
  translation: given,
  variant = 'reading',
  onGrove,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const own = useReadingTranslation();
  const translation = given ?? own;
  const pack = useInstalledPacks()[translation];
  const { data: verses, error } = usePassage(translation, passage);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);
  const softTone = onGrove ? 'groveMist' : 'inkSoft';

  const caption = (
    <Text variant="overline" tone={softTone}>
      {[format.ref(passage), pack?.abbreviation].filter(Boolean).join(' · ')}
    </Text>
  );

  if (!verses?.length) {
    return (
      <View className="min-h-12 gap-2">
        {caption}
        {(error || verses) && (
          <Text tone={softTone}>
            {error ? describeError(error, t) : t('errors.noSuchVerse')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('bible.opensMenu')}
        onPress={openMenu}
        onLongPress={openMenu}
        className="gap-2"
      >
        {caption}
        <Text variant={variant} tone={onGrove ? 'white' : 'ink'}>
          {verses.map(verse => verse.text).join(' ')}
        </Text>
      </Touchable>
      {isMenuOpen && (
        <VerseMenu
          translation={translation}
          passage={passage}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

export default Scripture;
