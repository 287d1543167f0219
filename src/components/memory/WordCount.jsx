import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../common/Text';

const WordCount = ({ position, total, missed }) => (
  <Text variant="small" tone="inkSoft" className="max-w-full">
    {useTranslation().t('memory.wordCount', { position, total, missed })}
  </Text>
);

export default memo(WordCount);
