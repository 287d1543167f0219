// Every reply names the server's epoch, which changes when a backup is restored.
export const EPOCH_HEADER = 'streamside-epoch';

export const BYTES_TYPE = 'application/octet-stream';
