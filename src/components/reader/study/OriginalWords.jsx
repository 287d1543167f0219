import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_SIZES } from '../../../constants/tokens.js';
import { lexiconFor } from '../../../rules/packs/studyPacks.js';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import { scriptProps } from '../../scripture/scripts.js';
import LexiconEntry from './LexiconEntry';
import StudyList from './StudyList';

const LANGUAGES = { greek: 'grc', hebrew: 'hbo' };

/** The Greek or Hebrew words behind a verse. A tap on one opens its entry in the lexicon. */
const OriginalWords = ({ verse }) => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const packId = lexiconFor(verse);
  const script = scriptProps(LANGUAGES[packId], TYPE_SIZES.reading);

  const renderWord = word => {
    const Body = word.strongs ? Touchable : View;
    const opener = word.strongs && {
      'aria-expanded': word === opened,
      onPress: () => setOpened(word === opened ? null : word),
    };
    return (
      <View className="border-b border-line">
        <Body className="flex-row items-center gap-4 py-2" {...opener}>
          <View className="min-w-[40%] items-start">
            <Text {...script}>{word.text}</Text>
          </View>
          <View className="flex-1">
            <Text>{word.gloss}</Text>
            {Boolean(word.translit) && (
              <Text variant="small" tone="inkSoft">
                {t('bible.study.formOf', { lemma: word.translit })}
              </Text>
            )}
          </View>
        </Body>
        {word === opened && (
          <LexiconEntry
            packId={packId}
            strongs={word.strongs}
            script={script}
          />
        )}
      </View>
    );
  };

  return (
    <StudyList
      key={packId}
      packId={packId}
      queryKey={['words', verse]}
      read={library => library.readWords(verse)}
      emptyText={t('bible.study.noWords')}
      renderItem={renderWord}
    />
  );
};

export default memo(OriginalWords);
