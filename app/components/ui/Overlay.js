import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';

/**
 * The modal scrim behind dialogs and sheets. `onClose` requests closing. `onClosed` fires once
 * another modal may open: iOS ignores a presentation made while a modal is still dismissing.
 */
const Overlay = ({ isVisible, onClose, onClosed, label, style, children }) => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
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
      visible={isVisible}
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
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
