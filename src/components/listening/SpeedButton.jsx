import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/useFormat.js';
import { usePrefs } from '../../context/useRecords.js';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ListeningSheet from './ListeningSheet';

/** Shows the speed, and opens the listening options. */
const SpeedButton = ({ onSky }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const speed = `${format.number(usePrefs('audioPrefs')?.speed ?? 1)}×`;

  return (
    <>
      <Touchable
        label={`${speed}, ${t('listening.options')}`}
        onPress={() => setIsOpen(true)}
        className="justify-center rounded-full"
      >
        <View
          className={`min-h-9 items-center justify-center rounded-full px-1.5 ${onSky ? '' : 'bg-well'}`}
        >
          <Text
            variant={onSky ? 'item' : 'label'}
            tone={onSky ? 'white' : 'ink'}
            maxFontSizeMultiplier={1.3}
          >
            {speed}
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <ListeningSheet offersStop={!onSky} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default SpeedButton;
