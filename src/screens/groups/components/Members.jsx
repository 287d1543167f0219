import { faUser } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import ConfirmButton from '../../../components/groups/ConfirmButton';
import { useApp } from '../../../context/AppContext';

const Members = ({ group: { id, ownerId, members } }) => {
  const { t } = useTranslation();
  const { user, groups } = useApp();

  return (
    <RowGroup title={t('groups.members')}>
      {members.map(({ userId, displayName: name }) => (
        <Row
          key={userId}
          icon={faUser}
          label={name}
          value={[
            userId === user.id && t('groups.you'),
            userId === ownerId && t('groups.owner'),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            ownerId === user.id &&
            userId !== user.id && (
              <ConfirmButton
                compact
                label={t('groups.remove')}
                name={t('groups.removeNamed', { name })}
                title={t('groups.removeTitle', { name })}
                text={t('groups.removeText')}
                onConfirm={() => groups.removeMember(id, userId)}
                className="-mr-4"
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
};

export default Members;
