import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import Logo from '../../../../assets/images/logo.svg';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useLayout } from '../../../context/useLayout.js';

const AuthFrame = ({ title, text, error, children }) => {
  // In a browser, a hidden screen's copy of the logo would blank this one's gradient.
  const isFocused = useIsFocused();
  const { isShort, isCramped } = useLayout();

  return (
    <Screen column="form" error={error} header={<Header />}>
      <View className="grow justify-center gap-4 pb-2">
        <View className="mb-2 items-center gap-2">
          {!isShort && !isCramped && (
            <View
              aria-hidden
              className="mb-2 h-[90px] w-[90px] overflow-hidden rounded-3xl"
            >
              {isFocused && <Logo width={90} height={90} />}
            </View>
          )}
          <Text variant="title" level={1} className="text-center">
            {title}
          </Text>
          <Text tone="inkSoft" className="text-center">
            {text}
          </Text>
        </View>
        <ErrorBanner error={error} />
        {children}
      </View>
    </Screen>
  );
};

export default AuthFrame;
