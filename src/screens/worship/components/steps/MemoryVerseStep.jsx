import { faEye, faEyeSlash } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/common/Button';
import Card from '../../../../components/common/Card';
import Text from '../../../../components/common/Text';
import Scripture from '../../../../components/scripture/Scripture';
import { useFormat } from '../../../../context/useFormat.js';

const MemoryVerseStep = ({ prefs: { memoryVerse } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isHidden, setIsHidden] = useState(false);

  return (
    <Card large className="gap-4">
      {isHidden ? (
        <Text variant="display" className="py-10 text-center">
          {format.ref(memoryVerse)}
        </Text>
      ) : (
        <Scripture passage={memoryVerse} variant="spoken" />
      )}
      <Button
        kind="secondary"
        icon={isHidden ? faEye : faEyeSlash}
        label={t(isHidden ? 'worship.showWords' : 'worship.hideWords')}
        onPress={() => setIsHidden(!isHidden)}
      />
    </Card>
  );
};

export default MemoryVerseStep;
