import { faEllipsis } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { useVersePassage } from '../../components/memory/useVersePassage.js';
import MemoryVerseMenu from './components/MemoryVerseMenu';
import VerseDetail from './components/VerseDetail';
import WithVerse from './components/WithVerse';

const Detail = ({ verse }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passage = useVersePassage(verse);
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
      <VerseDetail verse={verse} />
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
