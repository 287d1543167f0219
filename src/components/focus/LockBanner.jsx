import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import Banner from '../common/Banner';
import Button from '../common/Button';
import BreakBanner from './BreakBanner';

/** Says that apps are locked, that a break is running, or that blocking has stopped working. */
const LockBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, grant, rule, permission } = useStore(useApp().focus);

  const buttonTo = (route, label) => (
    <Button
      compact
      kind="amber"
      label={label}
      onPress={() => navigation.navigate(route)}
    />
  );

  if (phase === 'break') {
    return <BreakBanner grant={grant} />;
  }
  if (phase === 'blocked') {
    return (
      <Banner
        icon={faLock}
        title={t('focus.banner.locked')}
        text={t('focus.banner.untilDone')}
        action={buttonTo(ROUTES.earnBreak, t('focus.shield.earn'))}
      />
    );
  }
  return rule.enabled && permission && permission !== 'granted' ? (
    <Banner
      title={t('focus.permission.title')}
      text={t('focus.banner.withdrawn')}
      action={buttonTo(ROUTES.focus, t('focus.banner.mend'))}
    />
  ) : null;
};

export default LockBanner;
