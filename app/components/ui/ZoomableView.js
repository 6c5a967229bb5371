import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext.js';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content of `size`, enlarged by `scale`, still covers the window. */
function clampOffset(offset, size, scale) {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A window-sized view that zooms by pinch or double tap, and pans while `isZoomed`. */
const ZoomableView = ({ isZoomed, onZoomChange, children }) => {
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, scale.value > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.value = clampOffset(offsetX.value + changeX, width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, height, scale.value);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => {
      const targetScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      scale.value = withTiming(targetScale);
      offsetX.value = withTiming((width / 2 - x) * (targetScale - 1));
      offsetY.value = withTiming((height / 2 - y) * (targetScale - 1));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.value, width, scale.value) },
        { translateY: clampOffset(offsetY.value, height, scale.value) },
        { scale: scale.value },
      ],
    }),
    [offsetX, offsetY, scale, width, height],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={tw`flex-1 overflow-hidden`}>
        <Animated.View style={[tw`flex-1`, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

export default ZoomableView;
