import { faArrowLeft, faArrowRight } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { useRecords } from '../../../context/useRecords.js';
import { monthOf } from '../../../rules/days.js';
import Button from '../../common/Button';
import Text from '../../common/Text';
import Tick from '../../common/Tick';
import Touchable from '../../common/Touchable';

const ChapterEnd = ({
  reading: { chapter, englishChapter, previous, next, go },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { bible } = useApp();
  const today = useToday();
  const isRead = Boolean(
    useRecords('chapterReads', [monthOf(today)])?.some(
      ({ ref, date }) => ref === englishChapter && date === today,
    ),
  );

  const toggle = () =>
    (isRead
      ? bible.unmarkRead(englishChapter)
      : bible.markRead([englishChapter])
    ).catch(toast.error);

  const step = (target, icon, nameKey) =>
    target ? (
      <Button
        kind="secondary"
        compact
        icon={icon}
        label={format.ref(target)}
        name={t(nameKey, { passage: format.ref(target) })}
        onPress={() => go(target)}
        className="shrink"
      />
    ) : (
      <View />
    );

  return (
    <View className="mt-6 gap-1 border-t border-line pt-2">
      <Touchable
        role="checkbox"
        aria-checked={isRead}
        onPress={toggle}
        className="flex-row items-center gap-3 self-center rounded-full px-3"
      >
        <Tick isOn={isRead} />
        <Text variant="label" tone="inkSoft" className="shrink">
          {t('bible.readToday', { passage: format.ref(chapter) })}
        </Text>
      </Touchable>
      <View className="flex-row flex-wrap justify-between gap-2">
        {step(previous, faArrowLeft, 'bible.previousChapter')}
        {step(next, faArrowRight, 'bible.nextChapter')}
      </View>
    </View>
  );
};

export default ChapterEnd;
