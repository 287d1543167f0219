/** Sync's state as a person reads it: synced, waiting or failed, with the keys of its words. */
export const describeSync = ({
  waiting,
  refused,
  refusal,
  unreadable,
  error,
}) => {
  if (refused > 0) {
    return {
      status: 'failed',
      title: 'account.sync.refused',
      count: refused,
      text: `serverErrors.${refusal}`,
    };
  }
  if (error && error.code !== 'unreachable') {
    return {
      status: 'failed',
      title: 'account.sync.failed',
      text: error.key ?? 'errors.unknown',
    };
  }
  if (waiting > 0 || error) {
    return {
      status: 'waiting',
      title: waiting > 0 ? 'account.sync.waiting' : 'account.sync.offline',
      count: waiting,
      text: error && 'account.sync.keptHere',
    };
  }
  if (unreadable > 0) {
    return {
      status: 'waiting',
      title: 'account.sync.unreadable',
      count: unreadable,
      text: 'serverErrors.unreadable',
    };
  }
  return { status: 'synced', title: 'account.sync.synced' };
};
