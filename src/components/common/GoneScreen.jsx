import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';
import Skeleton from './Skeleton';

/** Stands in for a record's screen while it loads, or when there is no such record. */
const GoneScreen = ({ heading, column = 'form', isLoading, ...notice }) => (
  <Screen column={column} header={<Header title={heading} />}>
    {isLoading ? <Skeleton /> : <EmptyState {...notice} />}
  </Screen>
);

export default GoneScreen;
