import { useNavigation } from '@react-navigation/native';
import ErrorState from '../../components/common/ErrorState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';

const CrashedScreen = ({ error, resetErrorBoundary }) => (
  <Screen column="form" header={<Header root={!useNavigation().canGoBack()} />}>
    <ErrorState error={error} onRetry={resetErrorBoundary} />
  </Screen>
);

export default CrashedScreen;
