/** Stand-in devices answer at once, so one turn of the event loop finishes their work. */
export const settled = () => new Promise(setImmediate);
