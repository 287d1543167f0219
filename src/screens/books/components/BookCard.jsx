import { useNavigation } from '@react-navigation/native';
import ListCard from '../../../components/common/ListCard';
import { ROUTES } from '../../../constants/routes.js';
import Cover from './Cover';

const BookCard = ({ book, note, trailing }) => {
  const navigation = useNavigation();

  return (
    <ListCard
      leading={<Cover title={book.title} />}
      title={book.title}
      detail={[book.author, note].filter(Boolean).join('\n')}
      detailLines={4}
      trailing={trailing}
      onPress={() => navigation.navigate(ROUTES.book, { id: book.id })}
    />
  );
};

export default BookCard;
