// Every reply names the server's epoch, which changes when a backup is restored.
export const EPOCH_HEADER = 'streamside-epoch';

export const BYTES_TYPE = 'application/octet-stream';

export const CODE_DIGITS = 6;

// Long enough for a full page of records on a slow connection.
export const SYNC_TIMEOUT_MS = 120000;
