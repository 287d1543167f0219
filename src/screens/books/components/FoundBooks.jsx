import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListCard from '../../../components/common/ListCard';
import SectionTitle from '../../../components/common/SectionTitle';
import { ROUTES } from '../../../constants/routes.js';
import Cover from './Cover';

const FoundBooks = ({ heading, books }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={heading} />
      <View className="gap-2">
        {books.map(({ pages, ...book }, index) => (
          <ListCard
            key={index}
            leading={<Cover title={book.title} />}
            title={book.title}
            detail={[book.author, pages && t('books.aboutPages', { pages })]
              .filter(Boolean)
              .join(' · ')}
            onPress={() =>
              navigation.navigate(ROUTES.bookEditor, {
                ...book,
                total: pages ?? '',
              })
            }
          />
        ))}
      </View>
    </>
  );
};

export default FoundBooks;
