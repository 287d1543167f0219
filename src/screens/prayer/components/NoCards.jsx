import { faHandsPraying, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { ROUTES } from '../../../constants/routes.js';

const NoCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={faHandsPraying}
      title={t('prayer.emptyTitle')}
      text={t('prayer.emptyText')}
    >
      <Button
        icon={faPlus}
        label={t('prayer.addCard')}
        onPress={() => navigation.navigate(ROUTES.prayerEditor)}
      />
      <Button
        kind="quiet"
        label={t('prayerImport.offer')}
        onPress={() => navigation.navigate(ROUTES.importPrayers)}
      />
    </EmptyState>
  );
};

export default NoCards;
