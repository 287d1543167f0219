import { faEye } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeUnits, isNumberedUnit } from '../../rules/creeds/unitRefs.js';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Text from '../common/Text';
import CreedText from './CreedText';

/** A question or article. Its chapter is named where the unit `before` had another. */
const CreedUnit = ({ unit, before, hidesAnswer }) => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className="gap-2 pb-6">
      {unit.chapter && unit.chapter !== before?.chapter && (
        <Text variant="heading" level={2} lang="en" className="mb-1 mt-2">
          {unit.chapter}
        </Text>
      )}
      {isNumberedUnit(unit.ref) && (
        <Text variant="overline" tone="leaf">
          {describeUnits([unit.ref], t)}
        </Text>
      )}
      {unit.isRejected && (
        <View className="items-start">
          <Chip tone="amber" label={t('creeds.rejected')} />
        </View>
      )}
      {(unit.question ?? unit.title) && (
        <Text variant="section" level={unit.chapter ? 3 : 2} lang="en">
          {unit.question ?? unit.title}
        </Text>
      )}
      {hidesAnswer && !isRevealed ? (
        <Button
          kind="secondary"
          icon={faEye}
          label={t('creeds.showAnswer')}
          onPress={() => setIsRevealed(true)}
        />
      ) : (
        <CreedText unit={unit} />
      )}
    </View>
  );
};

export default CreedUnit;
