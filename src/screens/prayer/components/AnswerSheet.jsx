import { faCalendarDay, faUserGroup } from '@fortawesome/free-solid-svg-icons';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import DateSheet from '../../../components/common/DateSheet';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import Row from '../../../components/common/Row';
import SwitchRow from '../../../components/common/SwitchRow';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { useFormat } from '../../../context/useFormat.js';
import { Refusal } from '../../../rules/Refusal.js';
import { dayField, typedText } from '../../../rules/fields.js';
import { sharedText } from '../../../rules/groups/requests.js';
import { useRequestsFrom } from './usePrayer.js';

const answer = (isTold, text) =>
  z.object({ isTold: z.literal(isTold), date: dayField, note: text });
const schema = z.discriminatedUnion('isTold', [
  answer(false, typedText.trim()),
  answer(true, sharedText),
]);

const AnswerSheet = ({ card, onSaved, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { prayer, groups } = useApp();
  const requests = useRequestsFrom(card);
  const [isPickingDate, setIsPickingDate] = useState(false);
  // Saving again after a failure must not tell a group twice.
  const told = useRef(new Set());

  const tell = async ({ date, note }) => {
    for (const { id } of requests.filter(
      request => !told.current.has(request.id),
    )) {
      await groups
        .postUpdate(id, { text: note, date, isAnswer: true })
        .catch(() => {
          throw new Refusal('groups.errors.answerNotShared');
        });
      told.current.add(id);
    }
  };

  const form = useForm({
    schema,
    initialValues: {
      date: card.answeredOn ?? today,
      note: card.answerNote,
      isTold: false,
    },
    onSubmit: async values => {
      await prayer.markAnswered(draft.opened(), values);
      await draft.discard();
      if (values.isTold) {
        await tell(values);
      }
      toast.success(t('prayer.answerSaved'));
      onClose();
      onSaved?.();
    },
  });
  const draft = useDraft(`answer/${card.id}`, form, card);

  return (
    <FormSheet title={card.title} form={form} onClose={onClose}>
      <Row
        icon={faCalendarDay}
        label={t('prayer.answerDate')}
        value={format.day(form.values.date, 'withYear')}
        onPress={() => setIsPickingDate(true)}
      />
      <Field label={t('prayer.answerNote')} multiline {...form.field('note')} />
      {requests.length > 0 && (
        <SwitchRow
          icon={faUserGroup}
          label={t('groups.tellGroups')}
          detail={requests.map(request => request.groupName).join(', ')}
          isOn={form.values.isTold}
          onChange={isOn => form.setFieldValue('isTold', isOn)}
        />
      )}
      {isPickingDate && (
        <DateSheet
          title={t('prayer.answerDate')}
          value={form.values.date}
          canChoose={day => day <= today}
          onChange={date => form.setFieldValue('date', date)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </FormSheet>
  );
};

export default AnswerSheet;
