import { CREEDS_PACK } from '../../rules/creeds/readCreeds.js';
import PackNeeded from '../PackNeeded';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** What stands in until a query of the creeds pack has its data. */
const CreedsPending = ({ query }) => (
  <PackNeeded id={CREEDS_PACK}>
    {query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    )}
  </PackNeeded>
);

export default CreedsPending;
