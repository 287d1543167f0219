import { faBell } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormScreen from '../../../components/common/FormScreen';
import Header from '../../../components/common/Header';
import RowGroup from '../../../components/common/RowGroup';
import SwitchRow from '../../../components/common/SwitchRow';
import CardsRow from '../../../components/prayer/CardsRow';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import {
  asksWhatIsGivenUp,
  fastForm,
  faultInTimes,
  proposeFast,
} from '../../../rules/fasting/plans.js';
import { fastAt } from '../../../rules/fasting/timeline.js';
import { writeVerses } from '../../../rules/prayer/cardForm.js';
import FastTimes from './FastTimes';
import HealthCaution from './HealthCaution';

const toValues = ({ id, phase, endedAt, reflection, ...fields }, t) => ({
  ...fields,
  verseRefs: writeVerses(fields.verseRefs, t),
});

/** Edits a `fast` or, without one, plans a new one of a `kind`. */
const FastForm = ({ fast, kind }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { fasting, clock, reminders } = useApp();
  const isNew = !fast;
  const [initialValues] = useState(() =>
    toValues(
      fast
        ? fastAt(fast, clock.now())
        : proposeFast(kind, clock.now(), clock.timeZone()),
      t,
    ),
  );
  const form = useForm({
    schema: useMemo(() => fastForm(i18n.language), [i18n.language]),
    initialValues,
    onSubmit: async fields => {
      const { id } = await fasting.save(fields, draft.opened());
      await draft.discard();
      if (fields.reminds) {
        reminders.ask().catch(toast.error);
      }
      navigation.popTo(ROUTES.fast, { id });
    },
  });
  const { values, setValues } = form;
  // A new fast's draft keeps its words, but not times that have since gone by.
  const restore = useCallback(
    kept => {
      const { startsAt, endsAt } = initialValues;
      setValues(
        isNew && kept.startsAt < startsAt
          ? { ...kept, startsAt, endsAt }
          : kept,
      );
    },
    [isNew, initialValues, setValues],
  );
  const draft = useDraft(
    `fast/${fast?.id ?? kind}`,
    { ...form, setValues: restore },
    fast,
  );
  const change = fields => setValues({ ...values, ...fields });

  return (
    <FormScreen
      form={form}
      header={<Header closes title={t(`fasting.kinds.${kind}`)} />}
      disabled={Boolean(faultInTimes(values))}
    >
      <FastTimes fast={values} onChange={change} />
      <HealthCaution fast={values} />
      {asksWhatIsGivenUp(kind) && (
        <Field
          label={t('fasting.givingUp')}
          placeholder={t(`fasting.examples.${kind}`)}
          {...form.field('givingUp')}
        />
      )}
      <Field
        label={t('fasting.purpose')}
        placeholder={t('fasting.purposeHint')}
        {...form.field('purpose')}
      />
      <Field
        label={t('fasting.scripture')}
        autoCorrect={false}
        {...form.field('verseRefs')}
      />
      <RowGroup>
        <CardsRow
          ids={values.cardIds}
          onChange={cardIds => change({ cardIds })}
        />
        <SwitchRow
          icon={faBell}
          label={t('fasting.remind')}
          isOn={values.reminds}
          onChange={reminds => change({ reminds })}
        />
      </RowGroup>
    </FormScreen>
  );
};

export default FastForm;
