import { faListCheck, faPlay } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import FeatureCard from '../../../components/common/FeatureCard';
import Scripture from '../../../components/scripture/Scripture';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { usePrefs } from '../../../context/useRecords.js';
import { cardsLeftOn } from '../../../rules/prayer/rotation.js';
import { callToPrayer } from '../../../rules/prayer/scripture.js';

const CallToPrayer = ({ cards }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const prefs = usePrefs('prayerPrefs');
  const count = prefs && cardsLeftOn(cards, today, prefs.cardsPerDay).length;
  const left = t('prayer.cards', { count });

  return (
    <FeatureCard className="gap-2">
      <Scripture passage={callToPrayer(today)} variant="quotation" onGrove />
      {prefs && cards.some(card => card.status === 'active') && (
        <View className="-mb-1 -mr-3 flex-row flex-wrap items-center justify-between">
          <Button
            kind="white"
            compact
            icon={faPlay}
            label={t(count > 0 ? 'prayer.begin' : 'prayer.prayMore')}
            onPress={() => navigation.navigate(ROUTES.guidedPrayer)}
            className="max-w-full"
          />
          <Button
            kind="quietWhite"
            compact
            icon={faListCheck}
            label={count > 0 ? left : t('prayer.choose')}
            name={count > 0 ? t('prayer.chooseNamed', { cards: left }) : null}
            onPress={() => navigation.navigate(ROUTES.choosePrayers)}
          />
        </View>
      )}
    </FeatureCard>
  );
};

export default memo(CallToPrayer);
