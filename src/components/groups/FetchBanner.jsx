import { useTranslation } from 'react-i18next';
import { describeError } from '../../rules/Refusal.js';
import Banner from '../common/Banner';
import Button from '../common/Button';
import { useGroups } from './useGroups.js';

/** Says that the groups on screen may be out of date. */
const FetchBanner = () => {
  const { t } = useTranslation();
  const { error, refetch } = useGroups();

  return (
    error && (
      <Banner
        text={describeError(error, t)}
        action={
          <Button
            compact
            kind="amber"
            label={t('common.retry')}
            onPress={refetch}
          />
        }
      />
    )
  );
};

export default FetchBanner;
