import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Replaces the preset's Modal mock, which never calls `onDismiss` as iOS does. */
const FakeModal = ({ visible = true, onDismiss, onRequestClose, children }) => {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
};

export default FakeModal;
