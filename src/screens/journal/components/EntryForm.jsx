import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormScreen from '../../../components/common/FormScreen';
import Header from '../../../components/common/Header';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useToday } from '../../../context/useCalendar.js';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { entryForm } from '../../../rules/journal/entryForm.js';
import { promptOn } from '../../../rules/journal/prompts/index.js';
import DatePill from './DatePill';
import PhotoPicker from './PhotoPicker';
import PromptPicker from './PromptPicker';
import { useAddPhoto } from './useAddPhoto.js';

/** `name` tells this editor's draft from the others. */
const EntryForm = ({ name, entry, date }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { journal } = useApp();
  const today = useToday();
  const day = entry?.date ?? date ?? today;
  const form = useForm({
    schema: entryForm,
    initialValues: {
      date: day,
      prompt: entry?.prompt ?? promptOn(day, i18n.language),
      body: entry?.body ?? '',
      photoKeys: entry?.photoKeys ?? [],
    },
    onSubmit: async fields => {
      await journal.save(fields, draft.opened());
      await draft.discard();
      navigation.goBack();
      toast.success(t('journal.saved'));
    },
  });
  const { values, setFieldValue } = form;
  // Leafing through prompts is no draft: it would bring back an old date another day.
  const hasContent = values.body !== '' || values.photoKeys.length > 0;
  const draft = useDraft(
    `journal/${name}`,
    { ...form, dirty: form.dirty && hasContent },
    entry,
  );

  const changePhotos = change =>
    form.setValues(present => ({
      ...present,
      photoKeys: change(present.photoKeys),
    }));
  const adding = useAddPhoto(key => changePhotos(keys => [...keys, key]));

  return (
    <FormScreen
      form={form}
      header={
        <Header
          closes
          title={t(entry ? 'journal.editEntry' : 'journal.newEntry')}
        >
          <DatePill
            value={values.date}
            onChange={chosen => setFieldValue('date', chosen)}
          />
        </Header>
      }
      busy={adding.isPending}
    >
      <PromptPicker
        day={values.date}
        value={values.prompt}
        onChange={prompt => setFieldValue('prompt', prompt)}
      />
      <Field
        multiline
        numberOfLines={8}
        label={t('journal.body')}
        autoFocus={!entry}
        {...form.field('body')}
      />
      <PhotoPicker
        photoKeys={values.photoKeys}
        adding={adding}
        onRemove={key =>
          changePhotos(keys => keys.filter(each => each !== key))
        }
      />
    </FormScreen>
  );
};

export default EntryForm;
