export default {
  errors: {
    mediaLocked:
      'Enter your recovery code to use photos and recordings on this device.',
    mediaMissing:
      'This file has not reached the server yet. Open Streamside on the device that made it.',
  },
};
