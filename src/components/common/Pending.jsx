import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Stands in for a query's data: its error with Retry, or else a Skeleton. */
const Pending = ({ error, onRetry, ...skeleton }) =>
  error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <Skeleton {...skeleton} />
  );

export default Pending;
