import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_SIZES } from '../../constants/tokens.js';
import {
  useInstalledPacks,
  usePassage,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { describeError } from '../../rules/Refusal.js';
import {
  citePassage,
  joinVerses,
  omittedVerses,
} from '../../rules/bible/quotation.js';
import { parseRef } from '../../rules/bible/references.js';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useNumbering } from '../reader/useNumbering.js';
import Omissions from './Omissions';
import VerseMenu from './VerseMenu';
import { scriptProps } from './scripts.js';
import { useUsualTranslation } from './useUsualTranslation.js';

/**
 * A passage's text and reference, in the reader's translation unless one is given.
 * A long press opens the verse menu, and so does a tap unless `onPress` takes it.
 * `byVerse` sets each verse apart, and `onGrove` is for a feature card.
 */
const Scripture = props => {
  const {
    passage,
    translation: given,
    variant = 'reading',
    numberOfLines,
    byVerse,
    onGrove,
    onPress,
  } = props;
  const { t } = useTranslation();
  const own = useReadingTranslation();
  const translation = given ?? own;
  const pack = useInstalledPacks()[translation];
  const { data: verses, error } = usePassage(translation, passage);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);
  const softTone = onGrove ? 'groveMist' : 'inkSoft';

  const caption = (
    <Text variant="overline" tone={softTone}>
      {[citePassage(passage, verses, t), pack?.abbreviation]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );

  if (!given && verses?.length === 0) {
    return <Unfound {...props} translation={own} />;
  }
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

  const omitted = omittedVerses(passage, verses);
  return (
    <>
      <Touchable
        accessibilityHint={onPress ? undefined : t('bible.opensMenu')}
        onPress={onPress ?? openMenu}
        onLongPress={openMenu}
        className="gap-2"
      >
        {caption}
        <Text
          variant={variant}
          tone={onGrove ? 'white' : 'ink'}
          numberOfLines={numberOfLines}
          {...scriptProps(
            pack?.language,
            TYPE_SIZES[variant] ?? TYPE_SIZES.body,
          )}
        >
          {byVerse
            ? verses.map(verse => verse.text).join('\n\n')
            : joinVerses(verses)}
        </Text>
        {omitted.length > 0 && <Omissions refs={omitted} tone={softTone} />}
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

/** A passage that `translation` lacks. If it lacks the whole book, another Bible stands in. */
const Unfound = ({ translation, ...props }) => {
  const usual = useUsualTranslation();
  const counts = useNumbering(translation).data?.verseCounts;
  const lacksBook =
    counts && !counts[`${parseRef(props.passage).start.book}.1`];
  return <Scripture {...props} translation={lacksBook ? usual : translation} />;
};

export default Scripture;
