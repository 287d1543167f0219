import {
  faFolder,
  faImage,
  faPen,
  faShareNodes,
  faTrash,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import { useShareText } from '../../../components/useShareText.js';
import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import CollectionsSheet from './CollectionsSheet';
import PictureSheet from './PictureSheet';
import WordingSheet from './WordingSheet';
import { useCitation } from './useCitation.js';

const SHEETS = {
  picture: PictureSheet,
  collections: CollectionsSheet,
  wording: WordingSheet,
};
const PICTURE_CHARACTERS = 1000;

const MemoryVerseMenu = ({ verse, onRemove, onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();
  const shareText = useShareText();
  const passage = useVersePassage(verse);
  const citation = useCitation(verse);
  const [opened, setOpened] = useState(null);
  const isTooLong = verse.text.length > PICTURE_CHARACTERS;

  const remove = () => {
    onClose();
    onRemove?.();
    memory
      .remove(verse.id)
      .then(
        undo => toast.undoable(t('memory.removed', { passage }), undo),
        toast.error,
      );
  };

  const Opened = SHEETS[opened];
  if (Opened) {
    return <Opened verse={verse} onClose={onClose} />;
  }
  return (
    <Sheet title={passage} onClose={onClose}>
      <View>
        <Row
          icon={faShareNodes}
          label={t('memory.share.text')}
          // On iOS the share sheet would close with this one, so this waits for it.
          onPress={() => shareText(`${verse.text}\n${citation}`).then(onClose)}
        />
        <Row
          icon={faImage}
          label={t('memory.share.picture')}
          detail={isTooLong && t('memory.share.tooLong')}
          disabled={isTooLong}
          onPress={() => setOpened('picture')}
        />
        <Row
          icon={faFolder}
          label={t('memory.collections.title')}
          onPress={() => setOpened('collections')}
        />
        <Row
          icon={faPen}
          label={t('memory.wording.edit')}
          onPress={() => setOpened('wording')}
        />
        <Row
          icon={faTrash}
          tone="alarm"
          label={t('common.delete')}
          onPress={remove}
        />
      </View>
    </Sheet>
  );
};

export default MemoryVerseMenu;
