import { faDove, faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import EmptyInbox from './EmptyInbox';
import NoCards from './NoCards';

const EmptyView = ({ view, isFiltered }) => {
  const { t } = useTranslation();

  if (view === 'shared') {
    return <EmptyInbox />;
  }
  if (view === 'answered') {
    return (
      <EmptyState
        icon={faDove}
        title={t('prayer.noAnswersTitle')}
        text={t('prayer.noAnswersText')}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('prayer.noMatchTitle')}
      text={t('prayer.noMatchText')}
    />
  ) : (
    <NoCards />
  );
};

export default EmptyView;
