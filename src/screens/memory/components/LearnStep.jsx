import { faLightbulb } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import StepScreen from '../../../components/common/StepScreen';
import Text from '../../../components/common/Text';
import Instruction from '../../../components/memory/Instruction';
import MarkedVerse from '../../../components/memory/MarkedVerse';
import RecallCard from '../../../components/memory/RecallCard';
import TypedRecall from '../../../components/memory/TypedRecall';
import VerseHeading from '../../../components/memory/VerseHeading';
import MatchReference from '../games/MatchReference';
import PartPicker from './PartPicker';

const LearnStep = ({ verse, steps, index, onGoTo }) => {
  const { t } = useTranslation();
  const { kind, words, hidden } = steps[index];
  const blanks = useMemo(() => hidden && new Set(hidden), [hidden]);
  // The positions missed, once the step is through.
  const [missed, setMissed] = useState(kind === 'read' ? [] : null);
  const [hasInitials, setHasInitials] = useState(false);
  const heading = <VerseHeading verse={verse} />;
  const isTyped = kind !== 'read' && kind !== 'reference';

  return (
    <StepScreen
      step={index + 1}
      steps={steps.length}
      footer={
        missed && (
          <>
            <Button
              label={t('common.continue')}
              onPress={() => onGoTo(index + 1)}
            />
            {isTyped && (
              <Button
                kind="quiet"
                label={t('memory.tryAgain')}
                onPress={() => onGoTo(index)}
              />
            )}
          </>
        )
      }
    >
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" level={1}>
          {t(`memory.learn.${kind}`)}
        </Text>
        <PartPicker steps={steps} index={index} onGoTo={onGoTo} />
      </View>
      {kind === 'reference' && (
        <MatchReference
          verse={verse}
          words={words}
          onSolved={() => setMissed([])}
        />
      )}
      {kind !== 'reference' && missed && (
        // A keyboard must be able to scroll a verse that has no controls.
        <View tabIndex={0} className="rounded-3xl">
          <RecallCard heading={heading}>
            <MarkedVerse words={words} missed={missed} />
          </RecallCard>
        </View>
      )}
      {kind === 'read' && <Instruction title={t('memory.learn.readAloud')} />}
      {isTyped && !missed && (
        <>
          <TypedRecall
            heading={heading}
            words={words}
            mode="firstLetter"
            hidden={blanks}
            hasInitials={hasInitials}
            onFinish={grade => setMissed(grade.missed)}
          />
          <Button
            kind="quiet"
            icon={faLightbulb}
            label={t(
              hasInitials ? 'memory.learn.hideHints' : 'memory.learn.showHints',
            )}
            onPress={() => setHasInitials(!hasInitials)}
          />
        </>
      )}
    </StepScreen>
  );
};

export default LearnStep;
