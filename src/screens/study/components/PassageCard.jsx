import Card from '../../../components/common/Card';
import CitedPassage from './CitedPassage';

/** The passage that a thread is about, if it has one. */
const PassageCard = ({ passage }) =>
  passage && (
    <Card>
      <CitedPassage passage={passage} />
    </Card>
  );

export default PassageCard;
