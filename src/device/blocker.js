import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import * as z from 'zod';

const { StreamsideFocus } = NativeModules;

const appList = z.array(
  z.object({
    target: z.string(),
    label: z.string(),
    category: z.string().nullable(),
  }),
);

export const system = Platform.OS === 'ios' ? 'screenTime' : 'accessibility';

export const getPermission = () => StreamsideFocus.getPermission();

export const requestPermission = () => StreamsideFocus.requestPermission();

/** On Android permission changes only in Settings, and the return from there is noticed. */
export const onPermissionChange = listener => {
  const subscription =
    Platform.OS === 'ios'
      ? new NativeEventEmitter(StreamsideFocus).addListener(
          'onFocusPermission',
          listener,
        )
      : null;
  return () => subscription?.remove();
};

export const setTimetable = timetable =>
  StreamsideFocus.setTimetable(JSON.stringify(timetable));

/** Screen Time's picker, for `{targets, title, cancel, done}`. Gives nothing if cancelled. */
export const pickTargets = request =>
  StreamsideFocus.pickTargets(JSON.stringify(request));

/** Android has no picker, so the app draws its own from this list. */
export const listApps = async () =>
  appList.parse(JSON.parse(await StreamsideFocus.listApps()));
