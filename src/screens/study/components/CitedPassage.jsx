import Scripture from '../../../components/scripture/Scripture';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';

/** The start of a passage, from the Bible on this device. A tap opens the Reader. */
const CitedPassage = ({ passage }) => {
  const push = usePush();

  return (
    <Scripture
      passage={passage}
      variant="scripture"
      numberOfLines={5}
      onPress={() => push(ROUTES.passage, { passage })}
    />
  );
};

export default CitedPassage;
