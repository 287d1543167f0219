import { CREEDS_PACK } from '../../rules/creeds/readCreeds.js';
import PackNeeded from '../PackNeeded';
import Pending from '../common/Pending';

/** What stands in until a query of the creeds pack has its data. */
const CreedsPending = ({ query }) => (
  <PackNeeded id={CREEDS_PACK}>
    <Pending error={query.error} onRetry={query.refetch} />
  </PackNeeded>
);

export default CreedsPending;
