import { faBullseye, faEye } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Chip from '../../../components/common/Chip';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import {
  NEW_ATTEMPT,
  gradeAttempt,
  revealWord,
  typeLetter,
} from '../../../rules/memory/firstLetter.js';
import { splitWords } from '../../../rules/memory/words.js';
import RecallWord from './RecallWord';

const FirstLetterCard = ({ verse, onFinish }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const pack = useInstalledPacks()[verse.translation];
  const words = useMemo(() => splitWords(verse.text), [verse.text]);
  const [attempt, setAttempt] = useState(NEW_ATTEMPT);
  const input = useRef(null);
  const typed = useRef('');
  const { position, missed } = attempt;
  const isOver = position === words.length;

  const advance = next => {
    setAttempt(next);
    if (next.position === words.length) {
      onFinish(gradeAttempt(words, next));
    }
  };

  // Phone keyboards report the whole field, sometimes twice, and send no key events.
  const readField = text => {
    const added = [...text.slice(typed.current.length)];
    typed.current = text;
    advance(
      added.reduce(
        (soFar, letter) => typeLetter(words, soFar, letter),
        attempt,
      ),
    );
  };

  const showWord = () => {
    input.current.focus();
    advance(revealWord(attempt));
  };

  return (
    <>
      <Card large className="gap-4">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="heading" level={1}>
              {format.ref(verse.ref)}
            </Text>
            <Text variant="caption" tone="inkSoft">
              {pack?.title}
            </Text>
          </View>
          <Chip
            tone="leaf"
            icon={faBullseye}
            label={t('memory.goal', { value: verse.accuracyGoal })}
          />
        </View>
        <View className="flex-row flex-wrap">
          {words.map((part, index) => (
            <RecallWord
              key={index}
              part={part}
              isHidden={index >= position}
              isCurrent={index === position}
              isMissed={missed.includes(index)}
            />
          ))}
          {!isOver && (
            <TextInput
              ref={input}
              aria-label={t('memory.typeFirstLetters')}
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
              spellCheck={false}
              caretHidden
              onChangeText={readField}
              className="absolute inset-0 text-transparent"
            />
          )}
        </View>
        <View className="-mb-2 min-h-14 flex-row items-center justify-between gap-2 border-t border-line pt-2">
          <Text variant="small" tone="inkSoft" className="shrink">
            {t('memory.wordCount', {
              position,
              total: words.length,
              missed: missed.length,
            })}
          </Text>
          {!isOver && (
            <Button
              kind="secondary"
              compact
              icon={faEye}
              label={t('memory.showWord')}
              onPress={showWord}
            />
          )}
        </View>
      </Card>
      {!isOver && (
        <View className="mt-2 items-center">
          <Text variant="item" className="text-center">
            {t('memory.typeFirstLetters')}
          </Text>
          <Text variant="small" tone="inkSoft">
            {t('memory.nearbyCounts')}
          </Text>
        </View>
      )}
    </>
  );
};

export default FirstLetterCard;
