import ChoiceRecall from '../../../components/memory/ChoiceRecall';
import VerseHeading from '../../../components/memory/VerseHeading';

const VanishingWords = ({ verse, words, blanks, onSolved }) => (
  <ChoiceRecall
    heading={<VerseHeading verse={verse} />}
    verse={verse}
    words={words}
    blanks={blanks}
    onFinish={onSolved}
  />
);

export default VanishingWords;
