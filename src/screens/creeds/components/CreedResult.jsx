import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { ROUTES } from '../../../constants/routes.js';
import { searchableText } from '../../../rules/creeds/readCreeds.js';
import {
  describeUnits,
  isNumberedUnit,
  parseUnitRef,
} from '../../../rules/creeds/unitRefs.js';
import { markMatches } from '../../../rules/search/query.js';

const LEAD_CHARACTERS = 50;

const CreedResult = ({ creed, unit, clauses }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, ...rest] = markMatches(searchableText(unit), clauses, 'en');
  const lead =
    first.isMatch || rest.length === 0 || first.text.length <= LEAD_CHARACTERS
      ? first
      : { text: first.text.slice(-LEAD_CHARACTERS).replace(/^\S* /, '…') };
  const { number } = parseUnitRef(unit.ref);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTES.creed, { id: creed.id, number })
      }
      className="rounded-2xl"
    >
      <Card className="gap-1">
        <Text variant="label" tone="leaf">
          {creed.title}
          {isNumberedUnit(unit.ref) && ` · ${describeUnits([unit.ref], t)}`}
        </Text>
        <Text variant="scripture" numberOfLines={3}>
          {[lead, ...rest].map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="scripture" className="bg-gold">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Card>
    </Touchable>
  );
};

export default CreedResult;
