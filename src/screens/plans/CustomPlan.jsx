import { faBookBible } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorBanner from '../../components/common/ErrorBanner';
import Field from '../../components/common/Field';
import Header from '../../components/common/Header';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SubmitButton from '../../components/common/SubmitButton';
import Text from '../../components/common/Text';
import ScheduleFields from '../../components/plans/ScheduleFields';
import { usePlanForm } from '../../components/plans/usePlanForm.js';
import { useDraft } from '../../context/useDraft.js';
import { minutesFor } from '../../rules/plans/balance.js';
import { customPlanForm } from '../../rules/plans/planForms.js';
import {
  daysThrough,
  longestPlanFor,
  wholeBooks,
} from '../../rules/plans/templates.js';
import BooksSheet from './components/BooksSheet';

const MOST_NAMED = 3;

const CustomPlan = () => {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const form = usePlanForm({
    schema: customPlanForm,
    initialValues: { title: '', books: [], dayCount: '30' },
    makePlan: values => ({
      type: 'custom',
      days: daysThrough(values.books, values.dayCount),
    }),
    onStarted: () => draft.discard(),
  });
  const draft = useDraft('customPlan', form);
  const { title, books } = form.values;
  const most = useMemo(() => longestPlanFor(books), [books]);
  const typedCount = Number(form.values.dayCount);
  const dayCount = typedCount >= 1 && typedCount <= most ? typedCount : 0;
  const minutes = useMemo(
    () => minutesFor(wholeBooks(books), dayCount),
    [books, dayCount],
  );
  const booksError = form.field('books').error;

  const nameBooks = some =>
    some.length > MOST_NAMED
      ? t('plans.custom.bookCount', { count: some.length })
      : some.map(book => t(`canon.${book}`)).join(', ');

  // The name follows the books until the user writes their own.
  const chooseBooks = chosen =>
    form.setValues({
      ...form.values,
      books: chosen,
      title: title === nameBooks(books) ? nameBooks(chosen) : title,
    });

  return (
    <Screen
      column="form"
      header={<Header title={t('plans.custom.title')} />}
      footer={<SubmitButton form={form} label={t('plans.start.submit')} />}
    >
      <View className="gap-5">
        <ErrorBanner error={form.status} />
        <View className="gap-2">
          <RowGroup>
            <Row
              icon={faBookBible}
              label={t(
                books.length > 0
                  ? 'plans.custom.books'
                  : 'plans.custom.chooseBooks',
              )}
              value={nameBooks(books)}
              onPress={() => setIsChoosing(true)}
            />
          </RowGroup>
          {booksError && (
            <Text variant="small" tone="alarm" role="alert">
              {booksError}
            </Text>
          )}
        </View>
        <Field label={t('plans.start.name')} {...form.field('title')} />
        <Field
          label={t('plans.custom.dayCount')}
          hint={most > 0 && t('plans.custom.dayCountHint', { most })}
          inputMode="numeric"
          maxLength={4}
          {...form.field('dayCount')}
        />
        <ScheduleFields form={form} dayCount={dayCount} minutes={minutes} />
      </View>
      {isChoosing && (
        <BooksSheet
          books={books}
          onChange={chooseBooks}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
};

export default CustomPlan;
