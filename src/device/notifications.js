import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { FIXED_COLORS } from '../constants/tokens.js';

const IS_ANDROID = Platform.OS === 'android';

export const needsOpenApp = false;

// Android answers "denied" before it has been asked, too.
let mayStillAsk = IS_ANDROID;

export const getPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  return authorizationStatus === AuthorizationStatus.DENIED && !mayStillAsk
    ? 'denied'
    : 'undetermined';
};

export const requestPermission = async () => {
  await notifee.requestPermission();
  mayStillAsk = false;
};

export const openSettings = () =>
  IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings();

export const listWaiting = () => notifee.getTriggerNotificationIds();

export const cancel = id => notifee.cancelTriggerNotification(id);

export const schedule = async ({ id, at, title, body, screen, channel }) =>
  notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { screen: JSON.stringify(screen) },
      ios: { sound: 'default' },
      android: {
        channelId: await notifee.createChannel({
          id: 'reminders',
          name: channel,
          sound: 'default',
        }),
        smallIcon: 'ic_reminder',
        color: FIXED_COLORS.grove,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An exact alarm would be dropped without a permission that alarm clocks get.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );

let tapListener = null;
let unheard = null;
let lastTappedId = null;

// A tap can be reported twice, and before any screen is there to hear it.
const noteTap = notification => {
  if (notification?.data?.screen && notification.id !== lastTappedId) {
    unheard = tapListener ? null : notification;
    if (tapListener) {
      lastTappedId = notification.id;
      tapListener(JSON.parse(notification.data.screen));
    }
  }
};

/** Calls back with the `screen` of each reminder that is tapped. */
export const onTap = listener => {
  tapListener = listener;
  noteTap(unheard);
  notifee.getInitialNotification().then(
    initial => noteTap(initial?.notification),
    () => {},
  );
  return () => {
    tapListener = null;
  };
};

/** Called once, outside React: Android reports a delivery with the app closed, too. */
export const listen = onDelivered => {
  const handle = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      noteTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await onDelivered();
    }
  };
  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(handle);
};
