import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import CardGate from '../../components/prayer/CardGate';
import CardDetail from './components/CardDetail';

const PrayerCard = ({ route }) => {
  const title = useTranslation().t('prayer.card');
  const navigation = useNavigation();

  return (
    <CardGate id={route.params.id} title={title}>
      {card => (
        <Screen column="list" header={<Header title={title} />}>
          <CardDetail card={card} onDeleting={navigation.goBack} />
        </Screen>
      )}
    </CardGate>
  );
};

export default PrayerCard;
