import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.js';
import { CROSS_REFS } from '../../../rules/packs/studyPacks.js';
import Scripture from '../../scripture/Scripture';
import { usePush } from '../../scripture/usePush.js';
import { usePassagesAhead } from '../usePassagesAhead.js';
import StudyList from './StudyList';

const CrossRef = ({ passage }) => {
  const push = usePush();
  usePassagesAhead([passage]);

  return (
    <View className="border-b border-line py-3">
      <Scripture
        key={passage}
        passage={passage}
        variant="scripture"
        numberOfLines={6}
        onPress={() => push(ROUTES.passage, { passage })}
      />
    </View>
  );
};

const CrossRefs = ({ verse }) => {
  const { t } = useTranslation();

  return (
    <StudyList
      packId={CROSS_REFS}
      queryKey={['crossRefs', verse]}
      read={library => library.readCrossRefs(verse)}
      emptyText={t('bible.study.noCrossRefs')}
      renderItem={passage => <CrossRef passage={passage} />}
    />
  );
};

export default memo(CrossRefs);
