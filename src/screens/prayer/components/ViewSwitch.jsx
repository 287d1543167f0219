import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Segments from '../../../components/common/Segments';
import { useApp } from '../../../context/AppContext';

export const VIEWS = ['cards', 'answered', 'shared'];

const ViewSwitch = ({ view }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStore(useApp().groups, state => state.unread.length);

  return (
    <Segments
      label={t('prayer.view')}
      options={VIEWS.map(value => ({
        value,
        label:
          value === 'shared' && count > 0
            ? t('prayer.sharedUnread', { count })
            : t(`prayer.views.${value}`),
      }))}
      value={view}
      onChange={next => navigation.setParams({ view: next })}
    />
  );
};

export default ViewSwitch;
