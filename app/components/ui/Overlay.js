import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectIsSignInOpen } from '../../store/sessionSlice.js';

/** True while a 401 has opened Sign-in underneath an overlay that was already visible. */
function useIsBlockingSignIn(isVisible) {
  const isSignInOpen = useSelector(selectIsSignInOpen);
  const [wasVisibleBeforeSignIn, setWasVisibleBeforeSignIn] = useState(false);
  if (!isSignInOpen && wasVisibleBeforeSignIn !== isVisible) {
    setWasVisibleBeforeSignIn(isVisible);
  }
  return isSignInOpen && wasVisibleBeforeSignIn;
}

/**
 * The modal scrim behind dialogs and sheets. `onClose` requests closing. `onClosed` fires once
 * another modal may open: iOS ignores a presentation made while a modal is still dismissing.
 */
const Overlay = ({ isVisible, onClose, onClosed, label, style, children }) => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const isBlockingSignIn = useIsBlockingSignIn(isVisible);
  const wasVisible = useRef(isVisible);

  useEffect(() => {
    // Modal's onDismiss is iOS only.
    if (Platform.OS !== 'ios' && wasVisible.current && !isVisible) {
      onClosed?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onClosed]);

  return (
    <Modal
      visible={isVisible && !isBlockingSignIn}
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' && !isVisible ? onClosed : undefined}
    >
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
        <View onAccessibilityEscape={onClose} style={[tw`flex-1`, { paddingTop: top + 16 }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`absolute inset-0`} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Overlay;
