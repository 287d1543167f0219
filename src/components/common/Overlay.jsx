import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '../../constants/tokens.js';
import { ThemeScope } from '../../context/ThemeContext';

const RISE = 32;
const PANEL = { width: '100%', maxHeight: '85%' };

/** The scrim and rising panel under Sheet and Dialog. Mount it to open it. */
const Overlay = ({ label, maxWidth, centred, clear, onClose, children }) => {
  const offset = useSharedValue(RISE);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: MOTION_MS.enter,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className={`absolute inset-0 web:outline-none ${clear ? '' : 'bg-scrim'}`}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className="flex-1"
        >
          <View
            pointerEvents="box-none"
            className={`flex-1 items-center ${centred ? 'justify-center px-4' : 'justify-end'}`}
          >
            <Animated.View style={[PANEL, { maxWidth }, rise]}>
              {children}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
};

export default Overlay;
