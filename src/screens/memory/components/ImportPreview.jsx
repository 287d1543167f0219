import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import RowGroup from '../../../components/common/RowGroup';
import StepScreen from '../../../components/common/StepScreen';
import StepTitle from '../../../components/common/StepTitle';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import AddButton from './AddButton';
import FoundVerses from './FoundVerses';
import InPages from './InPages';
import TranslationRow from './TranslationRow';
import { useLookUp } from './useLookUp.js';

const ImportPreview = ({ list: firstRead, onBack, onAdded }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { memory } = useApp();
  const toast = useToast();
  const [{ text, translation, items, unread }, setList] = useState(firstRead);
  const [leftOut, setLeftOut] = useState({});
  const found = useLookUp(items, { translation, isTyped: true });

  // Another Bible has other verses, so lines may join or leave the list.
  const readIn = id =>
    memory
      .readImport(text, { language: i18n.language, translation: id })
      .then(setList, toast.error);
  const keyAt = index => `${items[index].source}/${items[index].ref}`;

  return (
    <StepScreen
      step={2}
      steps={2}
      onBack={onBack}
      footer={
        <AddButton
          verses={found.data?.filter((_, index) => !leftOut[keyAt(index)])}
          onAdded={() => onAdded().then(() => navigation.goBack())}
        />
      }
    >
      <StepTitle
        titleKey="memory.import.check"
        text={t('memory.import.checkText')}
      />
      {items.length === 0 && (
        <Banner tone="alarm" text={t('memory.import.nothing')} />
      )}
      {unread.length > 0 && (
        <View className="gap-2 rounded-2xl border border-rim bg-amberWash p-4">
          <Text variant="item" level={2}>
            {t('memory.import.unread', { count: unread.length })}
          </Text>
          <InPages
            items={unread}
            render={(line, index) => (
              <Text
                key={index}
                variant="small"
                tone="inkSoft"
                numberOfLines={1}
              >
                {line.slice(0, 200)}
              </Text>
            )}
          />
        </View>
      )}
      {(unread.length > 0 || items.some(item => !item.text)) && (
        <RowGroup>
          <TranslationRow value={translation} onChange={readIn} />
        </RowGroup>
      )}
      <FoundVerses
        found={found}
        propsFor={index => ({
          isKept: !leftOut[keyAt(index)],
          onToggle: isKept =>
            setLeftOut({ ...leftOut, [keyAt(index)]: !isKept }),
        })}
      />
    </StepScreen>
  );
};

export default ImportPreview;
