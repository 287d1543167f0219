import { faFire, faTree } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useFormat } from '../../../context/useFormat.js';

const CARDS = [
  { kind: 'current', icon: faFire, tone: 'amber' },
  { kind: 'longest', icon: faTree, tone: 'leaf' },
];

const Streaks = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const streak = useStore(useApp().habits, state => state.streak);

  return (
    <View className="flex-row gap-3">
      {CARDS.map(({ kind, icon, tone }) => (
        <Card
          key={kind}
          large
          accessible
          role="img"
          aria-label={`${t(`stats.streaks.${kind}`)}: ${t('stats.days', { count: streak[kind] })}`}
          className="flex-1 gap-2"
        >
          <View className="flex-row flex-wrap items-center gap-x-3">
            <IconDisc icon={icon} tone={tone} size={40} square />
            <Text variant="display" maxFontSizeMultiplier={1.2}>
              {format.number(streak[kind])}
            </Text>
          </View>
          <Text variant="caption" tone="inkSoft">
            {t(`stats.streaks.${kind}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
};

export default Streaks;
