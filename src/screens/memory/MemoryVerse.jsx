import { faEllipsis } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useVerseSource } from '../../components/memory/useVerseSource.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import FoldedText from './components/FoldedText';
import MemoryVerseMenu from './components/MemoryVerseMenu';
import OftenMissed from './components/OftenMissed';
import RoutineRows from './components/RoutineRows';
import VerseActions from './components/VerseActions';
import VerseProgress from './components/VerseProgress';
import WithVerse from './components/WithVerse';

const Detail = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { memory } = useApp();
  const passage = useFormat().ref(verse.ref);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      column="list"
      header={
        <Header title={passage}>
          <IconButton
            icon={faEllipsis}
            label={t('memory.menu', { passage })}
            onPress={() => setIsMenuOpen(true)}
          />
        </Header>
      }
    >
      <Card large className="gap-3">
        <Text variant="overline" tone="inkSoft">
          {useVerseSource(verse).title}
        </Text>
        <FoldedText text={verse.text} />
      </Card>
      <VerseProgress verse={verse} />
      <OftenMissed verse={verse} />
      <VerseActions verse={verse} />
      <RoutineRows
        title={t('memory.review')}
        routine={verse}
        onChange={fields =>
          memory.setRoutine(verse.id, fields).catch(toast.error)
        }
      />
      {isMenuOpen && (
        <MemoryVerseMenu
          verse={verse}
          onClose={() => setIsMenuOpen(false)}
          onRemove={navigation.goBack}
        />
      )}
    </Screen>
  );
};

const MemoryVerse = ({ route }) => (
  <WithVerse id={route.params?.id} screen={Detail} />
);

export default MemoryVerse;
