/** Lets an account's services start, stop and clear themselves along with it. */
export const createLifetime = ({ background }, storage) => {
  const starters = [];
  const closers = [];
  const erasers = [];

  return {
    /** `begin` starts timers or listeners once the account is open, and returns their stop. */
    inBackground: begin => starters.push(begin),
    onClose: stop => closers.push(stop),
    /** `clear` removes what a service keeps outside the account's storage. */
    onErase: clear => erasers.push(clear),

    start: () => background && closers.push(...starters.map(begin => begin())),
    close: () => {
      closers.splice(0).forEach(stop => stop?.());
      storage.close();
    },
    erase: () =>
      Promise.all([storage.clear(), ...erasers.map(clear => clear())]),
  };
};
