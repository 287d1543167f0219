import { faPlay, faSeedling } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bar from '../../../components/common/Bar';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import { useDueLabel } from '../../../components/memory/useDueLabel.js';
import { ROUTES } from '../../../constants/routes.js';
import { MASTERED_INTERVAL, stageOf } from '../../../rules/memory/scheduler.js';

/** How far a verse has come, and the two ways to take it further. */
const VerseProgress = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueLabel = useDueLabel();
  const stage = stageOf(verse);
  const open = route => () => navigation.navigate(route, { id: verse.id });

  return (
    <View className="my-2 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
        <Text variant="overline" tone="inkSoft">
          {t(`memory.stages.${stage}`)}
        </Text>
        <Text variant="label" tone="leaf">
          {dueLabel(verse)}
        </Text>
      </View>
      <Bar
        progress={verse.interval / MASTERED_INTERVAL}
        label={t('memory.mastery')}
        className="mx-1"
      />
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          kind={stage === 'new' ? 'main' : 'secondary'}
          icon={faSeedling}
          label={t('memory.learn.title')}
          onPress={open(ROUTES.learnVerse)}
          className="grow"
        />
        <Button
          kind={stage === 'new' ? 'secondary' : 'main'}
          icon={faPlay}
          label={t('memory.reviewNow')}
          onPress={open(ROUTES.review)}
          className="grow"
        />
      </View>
    </View>
  );
};

export default VerseProgress;
