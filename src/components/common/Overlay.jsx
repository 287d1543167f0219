import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { MOTION_MS } from '../../constants/tokens.js';
import { ThemeScope } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout.js';
import Eased from './Eased';
import { ClosedContext } from './QuickClosing';
import { UNSEEN } from './unseen';
import { useHinge } from './useHinge.js';
import { useIsKeyboardShown } from './useIsKeyboardShown.js';

const RISE = 32;
const PANEL = { width: '100%', maxHeight: '85%' };
const SHORT_PANEL = { ...PANEL, maxHeight: '94%' };

const Layer = ({ children }) => (
  <ThemeScope className={useContext(ClosedContext) ? UNSEEN : ''}>
    {children}
  </ThemeScope>
);

/** The style that keeps a panel to one side of a hinge. */
const useOneSide = width => {
  const hinge = useHinge();
  const isKeyboardShown = useIsKeyboardShown();
  if (!hinge) {
    return null;
  }
  if (hinge.orientation === 'vertical') {
    return { marginRight: width - hinge.x };
  }
  // The keyboard fills the lower side.
  return isKeyboardShown
    ? { maxHeight: hinge.y }
    : { marginTop: hinge.y + hinge.height };
};

/** The scrim and rising panel under Sheet and Dialog. Mount it to open it. */
const Overlay = ({ label, maxWidth, centred, clear, onClose, children }) => {
  // The browser's Back can leave a tab, which stays mounted, with a sheet open.
  const isFocused = useIsFocused();
  const { width, isShort } = useLayout();
  const oneSide = useOneSide(width);
  const [translateY, setTranslateY] = useState(RISE);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTranslateY(0));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <Modal
      transparent
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Layer>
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
            style={oneSide}
          >
            <Eased
              property="transform"
              className="web:motion-reduce:![transform:none]"
              ms={MOTION_MS.enter}
              style={[
                isShort ? SHORT_PANEL : PANEL,
                { maxWidth, transform: [{ translateY }] },
              ]}
            >
              {children}
            </Eased>
          </View>
        </KeyboardAvoidingView>
      </Layer>
    </Modal>
  );
};

export default Overlay;
