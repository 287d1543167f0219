import { faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import Skeleton from '../../../components/common/Skeleton';
import AddGroup from '../../../components/groups/AddGroup';
import { useGroups } from '../../../components/groups/useGroups.js';

const EmptyInbox = () => {
  const { t } = useTranslation();
  const { groups, isFetched } = useGroups();
  const hasGroups = groups?.length > 0;

  return isFetched ? (
    <EmptyState
      icon={faUserGroup}
      title={t('groups.emptyTitle')}
      text={t(hasGroups ? 'groups.noRequestsText' : 'groups.emptyText')}
    >
      {!hasGroups && <AddGroup />}
    </EmptyState>
  ) : (
    <Skeleton />
  );
};

export default EmptyInbox;
