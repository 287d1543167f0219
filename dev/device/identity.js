export const identity = ({ deviceName = 'Pixel 9' }) => ({ deviceName });
