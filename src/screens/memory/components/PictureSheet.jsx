import { faShareNodes } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import ChipGroup from '../../../components/common/ChipGroup';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Gradient from '../../../components/common/Gradient';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import VerseText from '../../../components/memory/VerseText';
import { FIXED_COLORS, SKY } from '../../../constants/tokens.js';
import { capturePicture } from '../../../device/capture';
import { shareFile } from '../../../device/share';
import { useCitation } from './useCitation.js';

// Of each sky, the upper part, against which white can be read.
const BACKDROPS = {
  grove: [FIXED_COLORS.grove, FIXED_COLORS.groveDeep],
  dawn: SKY.sunrise.slice(0, 3),
  dusk: SKY.sunset.slice(0, 3),
};
const LARGE_TYPE_UP_TO = 140;

const PictureSheet = ({ verse, onClose }) => {
  const { t } = useTranslation();
  const citation = useCitation(verse);
  const [backdrop, setBackdrop] = useState('grove');
  const card = useRef(null);
  const sharing = useMutation({
    mutationFn: async () =>
      shareFile({
        name: `${verse.ref}.png`,
        type: 'image/png',
        bytes: await capturePicture(card.current),
      }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t('memory.share.picture')}
      onClose={onClose}
      footer={
        <Button
          icon={faShareNodes}
          label={t('common.share')}
          busy={sharing.isPending}
          onPress={sharing.mutate}
        />
      }
    >
      <ErrorBanner error={sharing.error} />
      <View className="w-full max-w-sm self-center overflow-hidden rounded-2xl">
        <View
          ref={card}
          collapsable={false}
          className="min-h-[340px] items-center justify-between gap-5 p-7"
        >
          <Gradient colors={BACKDROPS[backdrop]} />
          <Text variant="overline" tone="white" className="text-center">
            {citation}
          </Text>
          <VerseText
            text={verse.text}
            variant={
              verse.text.length > LARGE_TYPE_UP_TO ? 'scripture' : 'recall'
            }
            tone="white"
            className="text-center"
          />
          <Text variant="caption" tone="white">
            {t('common.appName')}
          </Text>
        </View>
      </View>
      <ChipGroup
        label={t('memory.share.backdrop')}
        options={Object.keys(BACKDROPS).map(value => ({
          value,
          label: t(`memory.share.${value}`),
        }))}
        value={backdrop}
        onChange={setBackdrop}
      />
    </Sheet>
  );
};

export default PictureSheet;
