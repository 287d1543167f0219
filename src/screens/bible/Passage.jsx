import BackButton from '../../components/common/BackButton';
import { Refusal } from '../../rules/Refusal.js';
import { refExists } from '../../rules/bible/references.js';
import ReaderView from '../../components/reader/ReaderView';

/** A passage opened from elsewhere. The Bible tab keeps its own place. */
const Passage = ({ route: { params } }) => {
  if (!refExists(params.passage)) {
    throw new Refusal('errors.noSuchPassage');
  }
  return (
    <ReaderView
      key={params.passage}
      start={params.passage}
      leading={<BackButton />}
    />
  );
};

export default Passage;
