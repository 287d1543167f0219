import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import Text from '../../../components/common/Text';
import { usePush } from '../../../components/scripture/usePush.js';
import { ROUTES } from '../../../constants/routes.js';
import { usePackQuery } from '../../../context/useLibrary.js';

const FEWEST_LETTERS = 4;
const MOST_TERMS = 3;

/** A dictionary's articles whose titles start with what was typed. */
const TermLinks = ({ pack: { id, title }, text = '' }) => {
  const push = usePush();
  const { data: terms = [] } = usePackQuery(id, ['terms'], async library =>
    (await library.listTerms(id)).map(term => [term, term.toLowerCase()]),
  );
  const typed = text.trim().toLowerCase();
  const matching = terms
    .filter(([, name]) =>
      typed.length < FEWEST_LETTERS ? name === typed : name.startsWith(typed),
    )
    .slice(0, MOST_TERMS);

  return (
    matching.length > 0 && (
      <View>
        <Text variant="overline" tone="inkSoft" level={2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {matching.map(([term]) => (
            <Chip
              key={term}
              tone="leaf"
              label={term}
              onPress={() => push(ROUTES.article, { id, term })}
            />
          ))}
        </View>
      </View>
    )
  );
};

export default TermLinks;
