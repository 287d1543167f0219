import ErrorState from '../../../components/common/ErrorState';
import Skeleton from '../../../components/common/Skeleton';

const OrderPending = ({ query: { error, refetch } }) =>
  error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;

export default OrderPending;
