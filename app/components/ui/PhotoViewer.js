import { useRef, useState } from 'react';
import { Modal, StatusBar, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import IconButton from './IconButton.js';
import Photo from './Photo.js';
import PhotoPager from './PhotoPager.js';
import Text from './Text.js';
import ZoomableView from './ZoomableView.js';

/** A full-screen, zoomable gallery. Mount it to open it. */
const PhotoViewer = ({ photos, initialIndex = 0, onClose }) => {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const pagerRef = useRef(null);

  const renderPhoto = (photo, photoIndex) => (
    <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
      <Photo
        photo={photo}
        label={`Photo ${photoIndex + 1}`}
        resizeMode="contain"
        placeholderSize={72}
        style={tw`flex-1 bg-black`}
      />
    </ZoomableView>
  );

  const renderStepButton = (icon, label, targetIndex) => (
    <IconButton
      icon={icon}
      label={label}
      color="white"
      isDisabled={photos[targetIndex] === undefined}
      onPress={() => pagerRef.current.scrollToIndex({ index: targetIndex })}
    />
  );

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={tw`flex-1 bg-black`}>
        <StatusBar barStyle="light-content" />
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          height={height}
          renderPhoto={renderPhoto}
          initialScrollIndex={initialIndex}
          scrollEnabled={!isZoomed}
          onIndexChange={setIndex}
        />
        <IconButton
          icon="close"
          label="Close photos"
          variant="overlay"
          onPress={onClose}
          style={[tw`absolute left-2`, { top: top + 8 }]}
        />
        {photos.length > 1 && !isZoomed && (
          <View
            style={[
              tw`absolute flex-row items-center gap-2 self-center rounded-full bg-overlay`,
              { bottom: bottom + 16 },
            ]}
          >
            {renderStepButton('chevron-back', 'Previous photo', index - 1)}
            <Text aria-live="polite" variant="label" color="white">
              {index + 1} of {photos.length}
            </Text>
            {renderStepButton('chevron-forward', 'Next photo', index + 1)}
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
};

export default PhotoViewer;
