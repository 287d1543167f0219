import { useBookReading } from '../../context/useBooks.js';
import BookForm from './components/BookForm';

const BookEditor = ({ route }) => {
  const { id, isUnknown, ...found } = route.params ?? {};
  const reading = useBookReading(id);

  return (
    reading !== undefined && (
      <BookForm
        reading={reading}
        found={found}
        isUnknown={Boolean(isUnknown)}
      />
    )
  );
};

export default BookEditor;
