import { faServer } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useApp } from '../../../context/AppContext';
import ServerSheet from './ServerSheet';

const ServerLink = () => {
  const { t } = useTranslation();
  const serverUrl = useStore(useApp().session, state => state.serverUrl);
  // An app built with no address has to ask for one.
  const [isOpen, setIsOpen] = useState(!serverUrl);

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-full"
      >
        <Icon icon={faServer} size={12} tone="inkFaint" />
        <Text variant="small" tone="inkSoft" className="shrink">
          {serverUrl.replace('https://', '')}
        </Text>
        <Text variant="label" tone="leaf">
          {t('auth.changeServer')}
        </Text>
      </Touchable>
      {isOpen && <ServerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ServerLink;
