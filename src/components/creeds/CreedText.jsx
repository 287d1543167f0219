import { faBookBible, faChevronUp } from '@fortawesome/free-solid-svg-icons';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Text from '../common/Text';
import ProofGroup from './ProofGroup';

/** A unit's text with its numbered marks, and the proof texts behind them. */
const CreedText = ({ unit: { text, proofs } }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const marked = proofs.filter(proof => proof.at !== undefined);

  return (
    <>
      <Text variant="reading" lang="en">
        {marked.map(({ at }, index) => (
          <Fragment key={index}>
            {text.slice(marked[index - 1]?.at ?? 0, at)}
            {isOpen && (
              <Text variant="caption" tone="leaf">{`\u202f${index + 1}`}</Text>
            )}
          </Fragment>
        ))}
        {text.slice(marked.at(-1)?.at ?? 0)}
      </Text>
      {proofs.length > 0 && (
        <View className="items-start">
          <Chip
            tone="leaf"
            icon={isOpen ? faChevronUp : faBookBible}
            label={t('creeds.proofs')}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        </View>
      )}
      {isOpen && (
        <Card flush className="overflow-hidden px-4">
          <View className="-mt-px">
            {proofs.map((proof, index) => (
              <ProofGroup
                key={index}
                mark={marked.indexOf(proof) + 1 || undefined}
                refs={proof.refs}
                startsOpen={index === 0}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
};

export default CreedText;
