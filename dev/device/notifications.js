// Android's limit, the lower of the two systems'.
const MAX_WAITING = 50;

/** The system's waiting reminders. Set `answer` to what the user will say when asked. */
export const notifications = () => {
  const waiting = new Map();

  const standIn = {
    needsOpenApp: false,
    permission: 'undetermined',
    answer: 'granted',

    getPermission: async () => standIn.permission,
    requestPermission: async () => {
      standIn.permission = standIn.answer;
    },
    openSettings: async () => {},
    listWaiting: async () => [...waiting.keys()],
    cancel: async id => waiting.delete(id),
    schedule: async reminder => {
      if (waiting.size >= MAX_WAITING && !waiting.has(reminder.id)) {
        throw new Error('Too many reminders are waiting');
      }
      waiting.set(reminder.id, reminder);
    },
    onTap: () => () => {},

    soonestFirst: () => [...waiting.values()].sort((a, b) => a.at - b.at),
  };
  return { notifications: standIn };
};
