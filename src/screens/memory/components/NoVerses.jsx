import { faBrain, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { ROUTES } from '../../../constants/routes.js';

const NoVerses = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={faBrain}
      title={t('memory.emptyTitle')}
      text={t('memory.emptyText')}
    >
      <Button
        icon={faPlus}
        label={t('memory.addFirst')}
        onPress={() => navigation.navigate(ROUTES.addVerse)}
      />
      <Button
        kind="quiet"
        label={t('memory.import.title')}
        onPress={() => navigation.navigate(ROUTES.importVerses)}
      />
    </EmptyState>
  );
};

export default NoVerses;
