import { faCalendarDay, faTrash } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import DateSheet from '../../../components/common/DateSheet';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import Row from '../../../components/common/Row';
import Segments from '../../../components/common/Segments';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { useForm } from '../../../context/useForm.js';
import { useFormat } from '../../../context/useFormat.js';
import { useWalk } from '../../../context/useWalk.js';
import { placeWithout, sessionForm } from '../../../rules/books/forms.js';
import { isWithin } from '../../../rules/spans.js';

/** Logs reading as an amount or as the place reached, or edits a `session`. */
const SessionSheet = ({ reading, session, date, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { books } = useApp();
  const { walkOn } = useWalk('book');
  const { book } = reading;
  const [isPickingDay, setIsPickingDay] = useState(false);
  const form = useForm({
    schema: useMemo(() => sessionForm(reading, session), [reading, session]),
    initialValues: {
      mode: 'amount',
      number: String(session?.amount ?? ''),
      date: session?.date ?? date ?? today,
    },
    onSubmit: async fields => {
      const undo = await (session
        ? books.editSession(session, fields)
        : books.log(book, fields));
      const isLast = !session && reading.position + fields.amount >= book.total;
      onClose();
      toast.undoable(
        isLast
          ? t('books.shelved')
          : t('books.logged', {
              amount: t(`books.amount.${book.unit}`, { count: fields.amount }),
            }),
        undo,
      );
      walkOn();
    },
  });
  const { mode, date: day } = form.values;

  const remove = () =>
    books.removeSession(session).then(undo => {
      onClose();
      toast.undoable(t('books.sessionDeleted'), undo);
    }, form.setStatus);

  return (
    <FormSheet
      form={form}
      title={t(session ? 'books.editSession' : 'books.log')}
      onClose={onClose}
    >
      {!session && (
        <Segments
          label={t('books.logBy')}
          options={['amount', 'place'].map(value => ({
            value,
            label: t(`books.modes.${value}`),
          }))}
          value={mode}
          onChange={value => form.setFieldValue('mode', value)}
        />
      )}
      <Field
        autoFocus
        selectTextOnFocus
        label={t(`books.fields.${mode}.${book.unit}`)}
        hint={t('books.soFar', {
          progress: t(`books.progress.${book.unit}`, {
            done: placeWithout(reading, session),
            count: book.total,
          }),
        })}
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
        {...form.field('number')}
      />
      <Row
        icon={faCalendarDay}
        label={t('common.day')}
        value={format.day(day, 'withYear')}
        onPress={() => setIsPickingDay(true)}
      />
      {session && (
        <Button
          kind="quietAlarm"
          icon={faTrash}
          label={t('books.deleteSession')}
          onPress={remove}
        />
      )}
      {isPickingDay && (
        <DateSheet
          title={t('common.day')}
          value={day}
          canChoose={other =>
            isWithin(other, { first: book.addedOn, last: today })
          }
          onChange={other => form.setFieldValue('date', other)}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </FormSheet>
  );
};

export default SessionSheet;
