import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';

/** It starts as wide as its label, so that a long one takes room from the others and is not cut. */
const TabButton = ({
  routeKey,
  name,
  labelKey,
  icon,
  Badge,
  isChosen,
  onPress,
}) => {
  const { t } = useTranslation();
  const tone = isChosen ? 'leaf' : 'inkFaint';

  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      onPress={() => onPress(routeKey, name)}
      className="grow items-center justify-center gap-0.5 rounded-3xl"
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
