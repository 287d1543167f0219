import {
  faCalendarCheck,
  faMagnifyingGlass,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import ChipGroup from '../../../components/common/ChipGroup';
import Field from '../../../components/common/Field';
import FormScreen from '../../../components/common/FormScreen';
import Header from '../../../components/common/Header';
import { BOOK_UNITS, RHYTHMS } from '../../../constants/books.js';
import { useApp } from '../../../context/AppContext';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { bookForm } from '../../../rules/books/forms.js';
import { COLLECTIONS } from '../../../rules/collections/index.js';

const toValues = ({
  title = '',
  author,
  isbn,
  unit,
  total,
  headStart,
  rhythm,
  targetPerPeriod,
}) => ({
  title,
  author,
  isbn: isbn ?? '',
  unit,
  total: String(total ?? ''),
  headStart: String(headStart || ''),
  rhythm,
  targetPerPeriod: String(targetPerPeriod ?? ''),
});

/** Edits the book of `reading`, or adds one from what a search has `found` out. */
const BookForm = ({ reading, found, isUnknown }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { books } = useApp();
  const book = reading?.book;
  const form = useForm({
    schema: bookForm,
    initialValues: toValues(
      book ?? { ...COLLECTIONS.books.defaults, ...found },
    ),
    onSubmit: async fields => {
      await books.saveBook(fields, draft.opened());
      await draft.discard();
      // A new book also closes the search that led here.
      navigation.pop(book ? 1 : 2);
    },
  });
  const draft = useDraft(
    `books/${book?.id ?? found.isbn ?? found.title ?? ''}`,
    form,
    book,
  );
  const { unit, rhythm } = form.values;
  const goal = bookForm.safeParse(form.values).data;
  // Logged pages cannot be turned into minutes or chapters.
  const isUnitFixed = reading?.sessions.length > 0;

  return (
    <FormScreen
      form={form}
      header={<Header closes title={t(book ? 'books.edit' : 'books.new')} />}
    >
      {isUnknown && (
        <Banner
          tone="leaf"
          icon={faMagnifyingGlass}
          text={t('books.notFound')}
        />
      )}
      <Field
        label={t('books.bookTitle')}
        autoCapitalize="words"
        {...form.field('title')}
      />
      <Field
        label={t('books.author')}
        autoCapitalize="words"
        {...form.field('author')}
      />
      <ChipGroup
        label={t('books.unit')}
        options={BOOK_UNITS.map(value => ({
          value,
          label: t(`books.units.${value}`),
          disabled: isUnitFixed && value !== unit,
        }))}
        value={unit}
        onChange={value => form.setFieldValue('unit', value)}
      />
      <Field
        label={t('books.total')}
        inputMode="numeric"
        {...form.field('total')}
      />
      <Field
        label={t('books.headStart')}
        placeholder="0"
        inputMode="numeric"
        {...form.field('headStart')}
      />
      <ChipGroup
        label={t('books.rhythm')}
        options={RHYTHMS.map(value => ({
          value,
          label: t(`books.rhythms.${value}`),
        }))}
        value={rhythm}
        onChange={value => form.setFieldValue('rhythm', value)}
      />
      <Field
        label={t('books.target')}
        inputMode="numeric"
        {...form.field('targetPerPeriod')}
      />
      {goal && (
        <Banner
          tone="leaf"
          icon={faCalendarCheck}
          text={t(`books.goals.${rhythm}`, {
            amount: t(`books.amount.${unit}`, { count: goal.targetPerPeriod }),
          })}
        />
      )}
      <Field
        label={t('books.isbn')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('isbn')}
      />
    </FormScreen>
  );
};

export default BookForm;
