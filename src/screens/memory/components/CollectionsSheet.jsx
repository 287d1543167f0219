import { faFolder, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckRow from '../../../components/common/CheckRow';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Field from '../../../components/common/Field';
import IconButton from '../../../components/common/IconButton';
import Sheet from '../../../components/common/Sheet';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { useRecords } from '../../../context/useRecords.js';
import { collectionForm } from '../../../rules/memory/forms.js';
import { listCollections } from '../../../rules/memory/verseList.js';

/** Puts a verse in collections, or takes it out. */
const CollectionsSheet = ({ verse, onClose }) => {
  const { t } = useTranslation();
  const { memory } = useApp();
  const verses = useRecords('memoryVerses');
  // A collection that is emptied here stays on offer until the sheet closes.
  const [names, setNames] = useState(() => listCollections(verses));
  const form = useForm({
    schema: collectionForm,
    initialValues: { name: '' },
    onSubmit: async ({ name }) => {
      const known = names.find(own => own.toLowerCase() === name.toLowerCase());
      await memory.setInCollection(verse.id, known ?? name, true);
      setNames(known ? names : [...names, name]);
      form.resetForm();
    },
  });

  return (
    <Sheet title={t('memory.collections.title')} onClose={onClose}>
      <ErrorBanner error={form.status} />
      <View>
        {names.map(name => (
          <CheckRow
            key={name}
            icon={faFolder}
            label={name}
            isOn={verse.collections.includes(name)}
            onChange={isIn =>
              memory.setInCollection(verse.id, name, isIn).catch(form.setStatus)
            }
          />
        ))}
      </View>
      <Field
        label={t('memory.collections.new')}
        onSubmitEditing={form.submitForm}
        trailing={
          <IconButton
            kind="leaf"
            icon={faPlus}
            label={t('common.add')}
            onPress={form.submitForm}
          />
        }
        {...form.field('name')}
      />
    </Sheet>
  );
};

export default CollectionsSheet;
