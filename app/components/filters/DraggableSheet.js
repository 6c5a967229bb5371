import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from '../ui/IconButton.js';
import Overlay from '../ui/Overlay.js';
import Text from '../ui/Text.js';

const SNAP_POINTS = ['100%'];
// One per attempt. They grow, so that a slow phone is not interrupted every time.
const OPENING_TIMEOUTS_MS = [800, 2000, 5000];

/**
 * The library mounts the sheet below the screen, and only Reanimated reactions move it up. Those can
 * be lost while JavaScript is busy, so a sheet that does not start to open is mounted again.
 */
function useMountRetry() {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [hasMoved, setHasMoved] = useState(false);

  useEffect(() => {
    const timeoutMs = OPENING_TIMEOUTS_MS[attemptIndex];
    if (hasMoved || !timeoutMs) {
      return undefined;
    }
    const timer = setTimeout(() => setAttemptIndex(attemptIndex + 1), timeoutMs);
    return () => clearTimeout(timer);
  }, [attemptIndex, hasMoved]);

  return { attemptIndex, confirmMovement: useCallback(() => setHasMoved(true), []) };
}

const SheetBody = ({ title, onClose, children }) => {
  const { tw } = useTheme();
  const { attemptIndex, confirmMovement } = useMountRetry();

  const renderHeader = useCallback(
    () => (
      <View style={tw`rounded-t-3xl border-b border-border bg-card pb-1 pt-2`}>
        <View style={tw`h-1 w-10 self-center rounded-full bg-secondary opacity-40`} />
        <View style={tw`flex-row items-center pl-5 pr-2`}>
          <Text role="heading" variant="heading" numberOfLines={1} style={tw`flex-1`}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
        </View>
      </View>
    ),
    [tw, title, onClose],
  );

  return (
    // On Android, a modal is outside the app's own gesture root.
    <GestureHandlerRootView style={tw`column flex-1`}>
      <BottomSheet
        key={attemptIndex}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        // Dragging the content would compete with its sliders.
        enableContentPanningGesture={false}
        onAnimate={confirmMovement}
        onChange={confirmMovement}
        onClose={onClose}
        handleComponent={renderHeader}
        backgroundComponent={null}
        // By default the sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={tw`rounded-t-3xl bg-card`}
      >
        {children}
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

/** A full-height sheet that closes when its header is dragged down. The overlay avoids the keyboard. */
const DraggableSheet = ({ title, onClose, children, ...overlayProps }) => (
  <Overlay label={title} onClose={onClose} {...overlayProps}>
    <SheetBody title={title} onClose={onClose}>
      {children}
    </SheetBody>
  </Overlay>
);

export default DraggableSheet;
