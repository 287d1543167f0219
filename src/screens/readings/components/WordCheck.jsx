import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import Tick from '../../../components/common/Tick';

const WordCheck = ({ question, answer, others }) => {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(null);
  // In alphabetical order, the place of the answer gives nothing away.
  const choices = [answer, ...others].sort();

  return (
    <Card large className="gap-1">
      <Text variant="overline" tone="inkSoft">
        {t('readings.check')}
      </Text>
      <Text variant="section" level={2} lang="en">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question}>
        {choices.map(choice => (
          <Row
            key={choice}
            role="radio"
            aria-checked={choice === picked}
            label={choice}
            trailing={<Tick isOn={choice === picked} />}
            onPress={() => setPicked(choice)}
          />
        ))}
      </View>
      {picked && (
        <Text
          role="alert"
          variant="label"
          tone={picked === answer ? 'leaf' : 'amber'}
        >
          {picked === answer
            ? t('readings.right')
            : t('readings.answerIs', { answer })}
        </Text>
      )}
    </Card>
  );
};

export default WordCheck;
