import { faLockOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/useFormat.js';
import { useSecondsUntil } from '../../context/useTicking.js';
import Banner from '../common/Banner';
import Text from '../common/Text';
import { STEADY_DIGITS } from '../common/steadyDigits.js';

const BreakBanner = ({ grant }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useSecondsUntil(Date.parse(grant.expiresAt));

  return (
    <Banner
      tone="leaf"
      icon={faLockOpen}
      title={t('focus.banner.onBreak')}
      text={t('focus.banner.locksAt', { time: format.moment(grant.expiresAt) })}
      action={
        <Text role="timer" variant="heading" tone="leaf" style={STEADY_DIGITS}>
          {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
        </Text>
      }
    />
  );
};

export default BreakBanner;
