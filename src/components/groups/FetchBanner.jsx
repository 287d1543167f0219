import RetryBanner from '../common/RetryBanner';
import { useGroups } from './useGroups.js';

/** Says that the groups on screen may be out of date. */
const FetchBanner = () => {
  const { error, refetch } = useGroups();
  return <RetryBanner error={error} onRetry={refetch} />;
};

export default FetchBanner;
