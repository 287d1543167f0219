import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import ChipGroup from '../../components/common/ChipGroup';
import Field from '../../components/common/Field';
import FormScreen from '../../components/common/FormScreen';
import Header from '../../components/common/Header';
import { useApp } from '../../context/AppContext';
import { useDraft } from '../../context/useDraft.js';
import { useForm } from '../../context/useForm.js';
import { useRecord } from '../../context/useRecords.js';
import { prayerCards } from '../../rules/collections/prayer.js';
import { cardForm, writeVerses } from '../../rules/prayer/cardForm.js';
import { CARD_KINDS } from '../../rules/prayer/cardRows.js';
import ListPicker from './components/ListPicker';
import RhythmPicker from './components/RhythmPicker';

const CardForm = ({ heading, card }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { prayer } = useApp();
  const {
    title = '',
    body,
    kind,
    listId,
    weekdays,
    verseRefs,
  } = card ?? prayerCards.defaults;
  const form = useForm({
    schema: useMemo(() => cardForm(i18n.language), [i18n.language]),
    initialValues: {
      title,
      body,
      kind,
      listId,
      weekdays,
      verseRefs: writeVerses(verseRefs, t),
    },
    onSubmit: async fields => {
      await prayer.saveCard(fields, draft.opened());
      await draft.discard();
      navigation.goBack();
    },
  });
  const draft = useDraft(
    `prayer/${useRoute().params?.id ?? 'new'}`,
    form,
    card,
  );
  const choice = name => ({
    value: form.values[name],
    onChange: value => form.setFieldValue(name, value),
  });

  return (
    <FormScreen form={form} header={<Header closes title={heading} />}>
      <ChipGroup
        label={t('prayer.kind')}
        options={CARD_KINDS.map(value => ({
          value,
          label: t(`prayer.kinds.${value}`),
        }))}
        {...choice('kind')}
      />
      <Field
        label={t('prayer.cardTitle')}
        autoFocus={!card}
        {...form.field('title')}
      />
      <Field label={t('prayer.notes')} multiline {...form.field('body')} />
      <Field
        label={t('prayer.verses')}
        hint={t('prayer.versesHint')}
        autoCorrect={false}
        {...form.field('verseRefs')}
      />
      <ListPicker {...choice('listId')} />
      <RhythmPicker {...choice('weekdays')} />
    </FormScreen>
  );
};

const PrayerEditor = ({ route }) => {
  const card = useRecord('prayerCards', route.params?.id);
  const heading = useTranslation().t(
    card ? 'prayer.editCard' : 'prayer.newCard',
  );

  return (
    <VaultGate closes title={heading}>
      {card !== undefined && <CardForm heading={heading} card={card} />}
    </VaultGate>
  );
};

export default PrayerEditor;
