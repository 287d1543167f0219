import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { notifications } from './src/device';
import { launchApp } from './src/launchApp';

AppRegistry.registerComponent(name, () => App);

// Each delivery makes room for another reminder.
notifications.listen(async () => {
  const { session } = await launchApp();
  await session.getState().account?.reminders.refresh();
});
