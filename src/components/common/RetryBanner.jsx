import { useTranslation } from 'react-i18next';
import { describeError } from '../../rules/Refusal.js';
import Banner from './Banner';
import Button from './Button';

/** Says why content that still works may be out of date. Shows nothing without an error. */
const RetryBanner = ({ title, error, onRetry }) => {
  const { t } = useTranslation();

  return (
    error && (
      <Banner
        title={title}
        text={describeError(error, t)}
        action={
          <Button
            compact
            kind="amber"
            label={t('common.retry')}
            onPress={onRetry}
          />
        }
      />
    )
  );
};

export default RetryBanner;
