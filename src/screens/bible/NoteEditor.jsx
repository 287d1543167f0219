import { faTrash } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import FormScreen from '../../components/common/FormScreen';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Scripture from '../../components/scripture/Scripture';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../context/useDraft.js';
import { useForm } from '../../context/useForm.js';
import { useRecord } from '../../context/useRecords.js';
import { typedText } from '../../rules/fields.js';
import { requirePassage } from './components/requirePassage.js';

const schema = z.object({ body: typedText.trim().min(1, 'errors.required') });

const NoteForm = ({ passage, note }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { bible } = useApp();
  const form = useForm({
    schema,
    initialValues: { body: note?.body ?? '' },
    onSubmit: async ({ body }) => {
      await bible.saveNote({ ref: passage, body }, draft.opened());
      await draft.discard();
      navigation.goBack();
    },
  });
  const draft = useDraft(`note/${note?.id ?? passage}`, form, note);

  const remove = async () => {
    await draft.discard();
    navigation.goBack();
    toast.undoable(t('bible.noteDeleted'), await bible.removeNote(note.id));
  };

  return (
    <FormScreen
      form={form}
      column="reading"
      header={
        <Header title={t('bible.note')}>
          {note && (
            <IconButton
              icon={faTrash}
              label={t('bible.deleteNote')}
              onPress={() => remove().catch(toast.error)}
            />
          )}
        </Header>
      }
    >
      <Card className="mb-2">
        <Scripture passage={passage} variant="scripture" />
      </Card>
      <Field
        label={t('bible.yourNote')}
        multiline
        autoFocus
        {...form.field('body')}
      />
    </FormScreen>
  );
};

const NoteEditor = ({ route }) => {
  const passage = requirePassage(route);
  const note = useRecord('notes', route.params.id);
  return note !== undefined && <NoteForm passage={passage} note={note} />;
};

export default NoteEditor;
