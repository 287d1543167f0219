import { faChevronDown, faChevronUp } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Scripture from '../scripture/Scripture';

// One passage may be whole chapters; a tap then reads on in the Reader.
const MOST_LINES = 12;

/** The passages behind one mark, which open in place. */
const ProofGroup = ({ mark, refs, startsOpen }) => {
  const format = useFormat();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(startsOpen);

  return (
    <View className="border-t border-line">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 py-2"
      >
        {mark && (
          <Text variant="label" tone="leaf" className="min-w-4">
            {mark}
          </Text>
        )}
        <Text variant="small" className="flex-1">
          {refs.map(format.ref).join('; ')}
        </Text>
        <Icon
          icon={isOpen ? faChevronUp : faChevronDown}
          size={12}
          tone="inkFaint"
        />
      </Touchable>
      {isOpen && (
        <View className="gap-4 pb-4">
          {[...new Set(refs)].map(passage => (
            <Scripture
              key={passage}
              passage={passage}
              variant="scripture"
              numberOfLines={MOST_LINES}
              onPress={() => navigation.navigate(ROUTES.passage, { passage })}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default ProofGroup;
