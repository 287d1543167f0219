/**
 * Remote push, for a build that has a provider to give as `device.pushChannel`.
 * A message only says that something changed; it never carries a prayer.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<void>} register
 * @property {(listener: () => void) => () => void} onMessage Gives its own stop.
 * @property {() => Promise<void>} unregister
 */

/** Listens to a PushChannel, and gives the stop. The app works without push, so failures pass. */
export const listenToPush = (channel, listener) => {
  const stop = channel.onMessage(listener);
  channel.register().catch(() => {});
  return () => {
    stop();
    channel.unregister().catch(() => {});
  };
};
