import {
  faCircleCheck,
  faEye,
  faEyeSlash,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text as Span } from 'react-native';
import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { ROUTES } from '../../constants/routes.js';
import { FIXED_COLORS } from '../../constants/tokens.js';
import { usePlayer } from '../../context/usePlayer.js';
import { useRecord } from '../../context/useRecords.js';
import { splitWords } from '../../rules/memory/words.js';
import PauseRing from './components/PauseRing';
import SkyHeading from './components/SkyHeading';
import SkyNote from './components/SkyNote';
import SkyPlayer from './components/SkyPlayer';

const BLANK = {
  color: FIXED_COLORS.transparent,
  textDecorationLine: 'underline',
  textDecorationColor: FIXED_COLORS.groveTrack,
};

// The rest of each word keeps its room, so that nothing moves when a pause begins.
const firstLetters = text =>
  splitWords(text).map(({ lead, word, tail }, index) => (
    <Span key={index}>
      {lead + word[0]}
      <Span style={BLANK}>{word.slice(1)}</Span>
      {tail}
    </Span>
  ));

const RadioPlayer = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = usePlayer(state =>
    state.programme?.kind === 'radio' ? state.item : null,
  );
  const isEnded = usePlayer(state => state.status === 'ended');
  const verse = useRecord('memoryVerses', item?.part);
  const [hidesWords, setHidesWords] = useState(true);
  const isPause = item?.kind === 'pause' && !isEnded;

  return (
    <SkyPlayer
      title={t('listening.radio.title')}
      subtitle={item?.subtitle}
      isOn={Boolean(item)}
      horizon={
        <>
          {isPause && <PauseRing durationMs={item.durationMs} />}
          {item && isEnded && (
            <SkyNote icon={faCircleCheck} text={t('listening.radio.done')} />
          )}
          {!item && (
            <Button
              kind="white"
              label={t('listening.radio.choose')}
              onPress={() => navigation.popTo(ROUTES.verseRadio)}
            />
          )}
        </>
      }
      action={{
        icon: hidesWords ? faEye : faEyeSlash,
        label: t(
          hidesWords
            ? 'listening.radio.showWords'
            : 'listening.radio.hideWords',
        ),
        onPress: () => setHidesWords(!hidesWords),
      }}
    >
      {item && <SkyHeading>{item.title}</SkyHeading>}
      {verse && (
        <ScrollView key={verse.id} tabIndex={0}>
          <Text variant="spoken" tone="white">
            {isPause && hidesWords ? firstLetters(verse.text) : verse.text}
          </Text>
        </ScrollView>
      )}
    </SkyPlayer>
  );
};

export default RadioPlayer;
