import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../common/Text';
import { usePainted } from '../common/usePainted.js';

const Count = memo(counts => (
  <Text variant="small" tone="inkSoft" className="max-w-full">
    {useTranslation().t('memory.wordCount', counts)}
  </Text>
));

/** Follows the typing a frame behind, so that the word itself appears sooner. */
const WordCount = ({ position, total, missed }) => (
  <Count position={usePainted(position)} total={total} missed={missed} />
);

export default WordCount;
