import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Checkbox from '../../../components/common/Checkbox';
import Chip from '../../../components/common/Chip';
import SectionTitle from '../../../components/common/SectionTitle';
import Sheet from '../../../components/common/Sheet';
import { BOOKS, TESTAMENTS } from '../../../constants/canon.js';

const BooksSheet = ({ books, onChange, onClose }) => {
  const { t } = useTranslation();
  const choose = (some, isOn) =>
    onChange(
      BOOKS.filter(book => (some.includes(book) ? isOn : books.includes(book))),
    );

  return (
    <Sheet
      title={t('plans.custom.chooseBooks')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {Object.entries(TESTAMENTS).map(([name, all]) => (
        <View key={name}>
          <SectionTitle title={t(`plans.custom.${name}`)}>
            <Checkbox
              label={t(`plans.custom.${name}`)}
              isOn={all.every(book => books.includes(book))}
              onChange={isOn => choose(all, isOn)}
            />
          </SectionTitle>
          <View className="mt-2 flex-row flex-wrap gap-x-2">
            {all.map(book => (
              <Chip
                key={book}
                role="checkbox"
                label={t(`canon.${book}`)}
                chosen={books.includes(book)}
                onPress={() => choose([book], !books.includes(book))}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
};

export default BooksSheet;
