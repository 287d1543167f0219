import {
  faBrain,
  faNoteSticky,
  faPen,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { useRecords } from '../../context/useRecords.js';
import Button from '../common/Button';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Swatches from './Swatches';

/** What can be done with a passage, wherever it is shown. */
const VerseMenu = ({ translation, passage, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const { bible, memory } = useApp();
  const highlight = useRecords('highlights')?.find(
    each => each.translation === translation && each.ref === passage,
  );
  const notes = useRecords('notes')?.filter(note => note.ref === passage);

  const setColor = color => {
    onClose();
    bible.highlight(translation, passage, color).catch(toast.error);
  };

  const editNote = id => {
    onClose();
    navigation.navigate(ROUTES.noteEditor, id ? { passage, id } : { passage });
  };

  const memorize = () => {
    onClose();
    memory
      .add(translation, passage)
      .then(
        () =>
          toast.success(t('memory.added', { passage: format.ref(passage) })),
        toast.error,
      );
  };

  return (
    <Sheet clear title={format.ref(passage)} onClose={onClose}>
      <Swatches value={highlight?.color} onChange={setColor} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          icon={faPen}
          label={t('bible.note')}
          onPress={editNote}
          className="grow"
        />
        <Button
          kind="secondary"
          icon={faBrain}
          label={t('bible.memorize')}
          onPress={memorize}
          className="grow"
        />
      </View>
      {notes?.map(note => (
        <Row
          key={note.id}
          icon={faNoteSticky}
          label={note.body.slice(0, 120)}
          onPress={() => editNote(note.id)}
        />
      ))}
    </Sheet>
  );
};

export default VerseMenu;
