import BackButton from '../../components/common/BackButton';
import ReaderView from '../../components/reader/ReaderView';
import { requirePassage } from './components/requirePassage.js';

/** A passage opened from elsewhere. The Bible tab keeps its own place. */
const Passage = ({ route }) => {
  const passage = requirePassage(route);
  return (
    <ReaderView
      key={passage}
      start={passage}
      study={route.params.study}
      leading={<BackButton />}
    />
  );
};

export default Passage;
