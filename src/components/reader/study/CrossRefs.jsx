import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import { CROSS_REFS } from '../../../rules/packs/studyPacks.js';
import Scripture from '../../scripture/Scripture';
import { usePush } from '../../scripture/usePush.js';
import StudyList from './StudyList';

const CrossRefs = ({ verse }) => {
  const { t } = useTranslation();
  const push = usePush();

  return (
    <StudyList
      packId={CROSS_REFS}
      queryKey={['crossRefs', verse]}
      read={library => library.readCrossRefs(verse)}
      emptyText={t('bible.study.noCrossRefs')}
      renderItem={passage => (
        <View className="border-b border-line py-3">
          <Scripture
            key={passage}
            passage={passage}
            variant="scripture"
            numberOfLines={6}
            onPress={() => push(ROUTES.passage, { passage })}
          />
        </View>
      )}
    />
  );
};

export default memo(CrossRefs);
