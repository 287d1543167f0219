const SCRIPT = /(?:^|\/)([\w.-]+\.(?:js|bundle|jsbundle))(?:[?#]|$)/;

const ifLike = (pattern, text) => (pattern.test(text ?? '') ? text : undefined);

// Lines of a message can be mistaken for frames, so one must point into a script.
const allowFrame = ({ filename = '', function: name, lineno, colno }) => {
  const script = SCRIPT.exec(filename)?.[1];
  return script && lineno
    ? {
        filename: `app:///${script}`,
        function: ifLike(/^[\w$.<>]+$/, name),
        lineno,
        colno,
      }
    : [];
};

/**
 * All that a crash report may hold: the kind of error, and where in our code it
 * arose. Messages and addresses can quote a prayer or an invite, so none is sent.
 */
export const allowListed = event => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: event.platform,
  level: event.level,
  release: event.release,
  environment: event.environment,
  tags: { os: event.tags?.os },
  exception: {
    values: (event.exception?.values ?? []).map(({ type, stacktrace }) => ({
      type: ifLike(/^\w*(Error|Exception)$/, type) ?? 'Error',
      stacktrace: { frames: (stacktrace?.frames ?? []).flatMap(allowFrame) },
    })),
  },
});
