// Phones get their updates from the app stores, so this never resolves.
export const waitForUpdate = () => new Promise(() => {});
