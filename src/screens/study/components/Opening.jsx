import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import ChipGroup from '../../../components/common/ChipGroup';
import IconDisc from '../../../components/common/IconDisc';
import Text from '../../../components/common/Text';
import { PERSONAS } from '../../../constants/study.js';
import { useToast } from '../../../context/ToastContext';
import PassageCard from './PassageCard';
import { PERSONA_ICONS } from './personaIcons.js';

/** A thread before its first question. */
const Opening = ({ persona, passageRef, onChoose, onAsk }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const own = key => t(`study.personas.${persona}.${key}`);
  const suggestions = passageRef
    ? [t('study.explain')]
    : [own('first'), own('second')];

  return (
    <>
      <ChipGroup
        label={t('study.assistant')}
        options={PERSONAS.map(value => ({
          value,
          label: t(`study.personas.${value}.name`),
        }))}
        value={persona}
        onChange={onChoose}
      />
      <PassageCard passage={passageRef} />
      <View className="grow items-center justify-center gap-2 py-4">
        <IconDisc icon={PERSONA_ICONS[persona]} size={72} />
        <Text variant="section" level={2} className="text-center">
          {own('about')}
        </Text>
        <Text variant="small" tone="inkSoft" className="max-w-sm text-center">
          {t('study.caution')} {t('study.privacy')}
        </Text>
      </View>
      <View>
        <Text variant="overline" tone="inkSoft">
          {t('study.suggestions')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map(question => (
            <Chip
              key={question}
              tone="leaf"
              label={question}
              onPress={() => onAsk(question).catch(toast.error)}
            />
          ))}
        </View>
      </View>
    </>
  );
};

export default Opening;
