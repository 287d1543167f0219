import { faUserPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import Button from '../common/Button';
import NewGroupSheet from './NewGroupSheet';

/** The button that starts a group, and then opens it unless `onCreated` is given. */
const AddGroup = ({ onCreated, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const openGroup = id => navigation.navigate(ROUTES.group, { id });

  return (
    <>
      <Button
        icon={faUserPlus}
        label={t('groups.add')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <NewGroupSheet
          onCreated={onCreated ?? openGroup}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default AddGroup;
