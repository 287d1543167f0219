import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';

/** Tabs are equally wide, unless one that `fitsLabel` takes room from the others. */
const TabButton = ({
  routeKey,
  name,
  labelKey,
  icon,
  Badge,
  isChosen,
  fitsLabel,
  onPress,
}) => {
  const { t } = useTranslation();
  const tone = isChosen ? 'leaf' : 'inkFaint';

  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      onPress={() => onPress(routeKey, name)}
      className={`${fitsLabel ? 'grow' : 'flex-1'} items-center justify-center gap-0.5 rounded-3xl`}
    >
      <View
        className={`-mx-0.5 h-[30px] w-[52px] items-center justify-center rounded-full ${isChosen ? 'bg-wash' : 'bg-transparent'}`}
      >
        <Icon icon={icon} tone={tone} />
        {Badge && <Badge />}
      </View>
      <Text
        variant="tab"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
};

export default memo(TabButton);
