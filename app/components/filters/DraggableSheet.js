import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from '../ui/IconButton.js';
import Overlay from '../ui/Overlay.js';
import Text from '../ui/Text.js';

const SNAP_POINTS = ['100%'];

/** A full-height sheet that closes when its header is dragged down. The overlay avoids the keyboard. */
const DraggableSheet = ({ title, onClose, children, ...overlayProps }) => {
  const { tw } = useTheme();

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
    <Overlay label={title} onClose={onClose} {...overlayProps}>
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={tw`column flex-1`}>
        <BottomSheet
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          // Dragging the content would compete with its sliders.
          enableContentPanningGesture={false}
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
    </Overlay>
  );
};

export default DraggableSheet;
