import { NO_BLOCKING, phaseAt } from '../../src/rules/focus/timetable.js';

const APPS = [
  {
    target: 'app:example.chatter',
    label: 'Chatter',
    category: 'category:social',
  },
  {
    target: 'app:example.pinboard',
    label: 'Pinboard',
    category: 'category:social',
  },
  { target: 'app:example.clips', label: 'Clips', category: 'category:video' },
  { target: 'app:example.tiles', label: 'Tiles', category: 'category:games' },
  { target: 'app:example.market', label: 'Market', category: null },
];

/**
 * A phone's blocker. Like the native ones it knows only the last timetable, so
 * `blocks` answers with the app closed. Set `answer` to what the user will tell
 * the system, and `isBroken` to have timetables refused.
 */
export const createStandInBlocker = ({ system = 'accessibility' } = {}) => {
  const standIn = {
    system,
    permission: 'undetermined',
    answer: 'granted',
    isBroken: false,
    timetable: NO_BLOCKING,

    getPermission: async () => standIn.permission,
    requestPermission: async () => (standIn.permission = standIn.answer),
    onPermissionChange: () => () => {},
    listApps: async () => APPS,
    pickTargets: async () => [APPS[2].target, APPS[0].category],
    setTimetable: async timetable => {
      if (standIn.isBroken) {
        throw new Error('No wake-up could be armed');
      }
      standIn.timetable = JSON.parse(JSON.stringify(timetable));
    },

    /** Whether the app with this label, or this domain, is blocked at `time`. */
    blocks: (name, time) => {
      const { timetable, permission } = standIn;
      const app = APPS.find(({ label }) => label === name);
      return (
        permission === 'granted' &&
        phaseAt(timetable, new Date(time).getTime()) === 'blocked' &&
        [...timetable.targets, ...timetable.domains].some(chosen =>
          [name, app?.target, app?.category].includes(chosen),
        )
      );
    },
  };
  return standIn;
};

export const blocker = () => {
  const standIn = createStandInBlocker();
  return { blocker: standIn, loadBlocker: async () => standIn };
};
