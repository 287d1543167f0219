import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import RetryBanner from '../../components/common/RetryBanner';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import Skeleton from '../../components/common/Skeleton';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import { Refusal } from '../../rules/Refusal.js';
import { searchForm } from '../../rules/books/forms.js';
import { looksLikeIsbn } from '../../rules/books/isbn.js';
import FoundBooks from './components/FoundBooks';

const CATALOG_DOWN = new Refusal('books.errors.catalog');

const AddBook = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { books } = useApp();
  const [searched, setSearched] = useState('');
  const queryFor = text => ({
    queryKey: ['books', text],
    queryFn: () => books.search(text),
  });
  const { data, error, isFetching, refetch } = useQuery({
    ...queryFor(searched),
    refetchOnWindowFocus: false,
  });

  const form = useForm({
    schema: searchForm,
    initialValues: { query: '' },
    onSubmit: async ({ query }) => {
      const text = query.isbn ?? query.title;
      setSearched(text);
      const reply = await queryClient.fetchQuery(queryFor(text));
      if (
        reply.books.length === 0 &&
        reply.catalog !== 'unreachable' &&
        navigation.isFocused()
      ) {
        navigation.navigate(ROUTES.bookEditor, { ...query, isUnknown: true });
      }
    },
  });

  const enterByHand = () => {
    const text = form.values.query.trim();
    navigation.navigate(ROUTES.bookEditor, {
      [looksLikeIsbn(text) ? 'isbn' : 'title']: text,
    });
  };

  return (
    <Screen column="list" header={<Header title={t('books.add')} />}>
      <SearchField
        autoFocus
        label={t('books.searchLabel')}
        onSubmitEditing={form.submitForm}
        {...form.field('query')}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          compact
          label={t('common.search')}
          busy={form.isSubmitting}
          className="grow"
          onPress={form.submitForm}
        />
        <Button
          compact
          kind="secondary"
          label={t('books.byHand')}
          className="grow"
          onPress={enterByHand}
        />
      </View>
      {!isFetching && (
        <RetryBanner
          error={error ?? (data?.catalog === 'unreachable' && CATALOG_DOWN)}
          onRetry={searched ? form.submitForm : refetch}
        />
      )}
      {isFetching && !data && <Skeleton />}
      {data?.books.length > 0 && (
        <FoundBooks
          heading={
            searched
              ? t('books.results', { count: data.books.length })
              : t('books.classics')
          }
          books={data.books}
        />
      )}
      {data?.books.length === 0 && data.catalog !== 'unreachable' && (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('books.noMatchTitle')}
          text={t('books.noMatchText')}
        />
      )}
    </Screen>
  );
};

export default AddBook;
