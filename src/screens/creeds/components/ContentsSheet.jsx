import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import {
  describeUnits,
  isNumberedUnit,
  parseUnitRef,
} from '../../../rules/creeds/unitRefs.js';

/** A document's chapters or, where it has none, its units. */
const ContentsSheet = ({ units, onChoose, onClose }) => {
  const { t } = useTranslation();
  const openers = units.filter(
    (unit, index) =>
      !unit.chapter || unit.chapter !== units[index - 1]?.chapter,
  );

  return (
    <Sheet title={t('creeds.contents')} onClose={onClose}>
      <View>
        {openers.map(unit => (
          <Row
            key={unit.ref}
            label={
              unit.chapter ??
              unit.question ??
              unit.title ??
              describeUnits([unit.ref], t)
            }
            detail={unit.chapter && unit.question}
            value={
              !unit.chapter &&
              isNumberedUnit(unit.ref) &&
              parseUnitRef(unit.ref).number
            }
            onPress={() => {
              onClose();
              onChoose(parseUnitRef(unit.ref).number);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ContentsSheet;
