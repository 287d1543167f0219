import {
  faBookBible,
  faBrain,
  faComments,
  faHandsPraying,
  faMusic,
  faScroll,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import IconDisc from '../../../components/common/IconDisc';
import StepScreen from '../../../components/common/StepScreen';
import Text from '../../../components/common/Text';
import { useToast } from '../../../context/ToastContext';
import AskStep from './steps/AskStep';
import CatechismStep from './steps/CatechismStep';
import MemoryVerseStep from './steps/MemoryVerseStep';
import PrayStep from './steps/PrayStep';
import ReadStep from './steps/ReadStep';
import SingStep from './steps/SingStep';

const STEPS = [
  { name: 'read', icon: faBookBible, Step: ReadStep },
  { name: 'ask', icon: faComments, Step: AskStep },
  { name: 'catechism', icon: faScroll, Step: CatechismStep },
  { name: 'verse', icon: faBrain, Step: MemoryVerseStep },
  { name: 'pray', icon: faHandsPraying, Step: PrayStep },
  { name: 'sing', icon: faMusic, Step: SingStep },
];

const WorshipSteps = ({ onFinish, ...props }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const [index, setIndex] = useState(0);
  const steps = STEPS.filter(
    step => step.name !== 'catechism' || props.order.catechism,
  );
  const { name, icon, Step } = steps[index];
  const isLast = index === steps.length - 1;

  return (
    <StepScreen
      key={name}
      step={index + 1}
      steps={steps.length}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {index > 0 && (
            <Button
              kind="secondary"
              label={t('common.back')}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            label={t(isLast ? 'worship.finish' : 'common.continue')}
            onPress={() =>
              isLast ? onFinish().catch(toast.error) : setIndex(index + 1)
            }
            className="grow"
          />
        </View>
      }
    >
      <View className="mb-1 flex-row items-center gap-3">
        <IconDisc icon={icon} size={56} />
        <View className="flex-1">
          <Text variant="title" level={1}>
            {t(`worship.steps.${name}`)}
          </Text>
          <Text tone="inkSoft">{t(`worship.leads.${name}`)}</Text>
        </View>
      </View>
      <Step {...props} />
    </StepScreen>
  );
};

export default WorshipSteps;
