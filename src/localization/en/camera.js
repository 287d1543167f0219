export default {
  title: 'Camera',
  take: 'Take the photo',
  denied: 'Allow Streamside to use the camera, or choose a picture instead.',
  settings: 'Settings',
};
