import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../context/useFormat.js';
import { listDays, shiftDay } from '../rules/days.js';
import Text from './common/Text';
import Tick from './common/Tick';
import Touchable from './common/Touchable';

/** Seven days round `middle`. Those that `canChoose` allows can be tapped. */
const WeekStrip = ({ middle, chosen, isComplete, canChoose, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View
      role="radiogroup"
      aria-label={t('common.day')}
      className="-mx-[3px] flex-row"
    >
      {listDays(shiftDay(middle, -3), shiftDay(middle, 3)).map(day => {
        const isChosen = day === chosen;
        const date = format.day(day, 'full');
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isChosen}
            label={isComplete(day) ? t('common.dayComplete', { date }) : date}
            disabled={!canChoose(day)}
            onPress={() => onChoose(day)}
            className="flex-1 rounded-xl px-[3px]"
            narrow
          >
            <View
              className={`min-h-[60px] items-center justify-center rounded-xl ${isChosen ? 'border-2 border-leaf bg-wash' : 'border border-line bg-paper'}`}
            >
              <Text
                variant="section"
                tone={isChosen ? 'leaf' : 'ink'}
                maxFontSizeMultiplier={1.4}
              >
                {Number(day.slice(-2))}
              </Text>
              <Text
                variant="caption"
                tone={isChosen ? 'leaf' : 'inkSoft'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {format.day(day, 'shortWeekday')}
              </Text>
            </View>
            {isComplete(day) && (
              <View className="absolute -top-1 right-0">
                <Tick isOn size={16} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

export default WeekStrip;
