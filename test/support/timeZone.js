import vm from 'node:vm';

// Jest hands tests a copy of `process.env`, and only the real one moves the zone.
const { env } = vm.runInThisContext('process');
const home = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Moves this process to a time zone until the test ends. */
export const setTimeZone = zone => {
  env.TZ = zone;
};

afterEach(() => setTimeZone(home));
