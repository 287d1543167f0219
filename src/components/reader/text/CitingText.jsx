import { Text as Words } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import { useToast } from '../../../context/ToastContext';
import { Refusal } from '../../../rules/Refusal.js';
import Text from '../../common/Text';
import { usePush } from '../../scripture/usePush.js';

// "1 Kings 8:1–11". The group keeps each citation among the pieces that `split` gives.
const CITATION =
  /((?:[1-3] )?(?:Song of )?[A-Z][a-zà-ÿ]+ \d+:\d+(?:[–-]\d+(?::\d+)?)?)/;

/** A translator's remark, in which each passage that it cites is a link. */
const CitingText = ({ text, ...props }) => {
  const push = usePush();
  const toast = useToast();

  // The parser is large, so it is loaded only for a link that is followed.
  const follow = async citation => {
    const { findTypedRefs } =
      await import('../../../rules/search/typedRefs.js');
    const [passage] = findTypedRefs(citation, 'en');
    if (!passage) {
      throw new Refusal('errors.noSuchPassage');
    }
    push(ROUTES.passage, { passage });
  };

  return (
    <Text {...props}>
      {text.split(CITATION).map((piece, at) =>
        at % 2 === 1 ? (
          <Words
            key={at}
            role="link"
            onPress={() => follow(piece).catch(toast.error)}
            className="text-leaf underline"
          >
            {piece}
          </Words>
        ) : (
          piece
        ),
      )}
    </Text>
  );
};

export default CitingText;
