import { faBell, faBellSlash } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import Banner from '../common/Banner';
import Button from '../common/Button';

/** Goes beside reminders that are set, and says what would keep them from showing. */
const ReminderNotice = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { reminders, device } = useApp();
  const permission = useStore(reminders, state => state.permission);
  const { needsOpenApp, openSettings } = device.notifications;

  if (permission === 'granted' && needsOpenApp) {
    return (
      <Banner tone="leaf" icon={faBell} text={t('reminders.browser.granted')} />
    );
  }
  if (!permission || permission === 'granted') {
    return null;
  }
  const canAsk = permission === 'undetermined';
  const mend = canAsk ? reminders.ask : openSettings;

  return (
    <Banner
      icon={faBellSlash}
      text={t(`reminders.${needsOpenApp ? 'browser' : 'phone'}.${permission}`)}
      action={
        mend && (
          <Button
            compact
            kind="amber"
            label={t(canAsk ? 'reminders.allow' : 'reminders.openSettings')}
            onPress={() => mend().catch(toast.error)}
          />
        )
      }
    />
  );
};

export default ReminderNotice;
