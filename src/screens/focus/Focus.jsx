import { faMobileScreen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import { useApp } from '../../context/AppContext';
import RuleForm from './components/RuleForm';

const Focus = () => {
  const { t } = useTranslation();
  const permission = useStore(useApp().focus, state => state.permission);
  const header = <Header title={t('focus.title')} />;

  if (permission && permission !== 'unavailable') {
    return <RuleForm header={header} />;
  }
  return (
    <Screen column="form" header={header}>
      {permission ? (
        <EmptyState
          tabIndex={0}
          icon={faMobileScreen}
          title={t('focus.browserTitle')}
          text={t('focus.browserText')}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};

export default Focus;
