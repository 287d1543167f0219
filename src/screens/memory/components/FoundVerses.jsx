import ErrorState from '../../../components/common/ErrorState';
import Skeleton from '../../../components/common/Skeleton';
import FoundVerse from './FoundVerse';
import InPages from './InPages';

/** What `useLookUp` found. `propsFor(index)` gives a verse's card further props. */
const FoundVerses = ({ found: { data, error, refetch }, propsFor }) => {
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return data ? (
    <InPages
      items={data}
      render={(verse, index) => (
        <FoundVerse key={index} verse={verse} {...propsFor?.(index)} />
      )}
    />
  ) : (
    <Skeleton rows={2} />
  );
};

export default FoundVerses;
