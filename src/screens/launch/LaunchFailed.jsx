import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import { ThemeProvider } from '../../context/ThemeContext';

/** Shown when the app could not open its storage, so it has no saved choices to go by. */
const LaunchFailed = ({ i18n, error, onRetry }) => (
  <I18nextProvider i18n={i18n}>
    <ThemeProvider>
      <Screen column="form">
        <View className="grow justify-center">
          <ErrorState
            title={i18n.t('errors.cannotStart')}
            error={error}
            onRetry={onRetry}
          />
        </View>
      </Screen>
    </ThemeProvider>
  </I18nextProvider>
);

export default LaunchFailed;
