// What src/ gets from 'react-native' in a browser (see vite.config.js). A screen has
// hundreds of these three, and react-native-web runs a dozen hooks for each.
export * from 'react-native-web';
export { default as Pressable } from './Pressable.js';
export { default as Text } from './Text.js';
export { default as KeyboardAvoidingView, default as View } from './View.jsx';
