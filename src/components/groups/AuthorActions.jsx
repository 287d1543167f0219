import { faPen } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import Button from '../common/Button';
import ConfirmButton from './ConfirmButton';
import UpdateSheet from './UpdateSheet';

const AuthorActions = ({ request }) => {
  const { t } = useTranslation();
  const { groups } = useApp();
  const [isWriting, setIsWriting] = useState(false);

  return (
    <>
      <Button
        className="max-w-full"
        compact
        kind="secondary"
        icon={faPen}
        label={t('groups.postUpdate')}
        onPress={() => setIsWriting(true)}
      />
      <ConfirmButton
        className="max-w-full"
        compact
        label={t('groups.withdraw')}
        title={t('groups.withdrawTitle')}
        text={t('groups.withdrawText')}
        onConfirm={() => groups.withdraw(request)}
      />
      {isWriting && (
        <UpdateSheet request={request} onClose={() => setIsWriting(false)} />
      )}
    </>
  );
};

export default AuthorActions;
