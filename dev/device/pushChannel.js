/** A PushChannel with nothing remote. `deliver` calls what `onMessage` was given. */
export const pushChannel = () => {
  const listeners = new Set();
  let isRegistered = false;

  return {
    pushChannel: {
      register: async () => {
        isRegistered = true;
      },
      unregister: async () => {
        isRegistered = false;
      },
      onMessage: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      deliver: () => isRegistered && listeners.forEach(listener => listener()),
    },
  };
};
