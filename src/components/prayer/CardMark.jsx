import { faSeedling } from '@fortawesome/free-solid-svg-icons';
import IconDisc from '../common/IconDisc';
import Initials from '../common/Initials';

const CardMark = ({ card, size }) =>
  card.kind === 'person' ? (
    <Initials name={card.title} size={size} />
  ) : (
    <IconDisc icon={faSeedling} size={size} />
  );

export default CardMark;
