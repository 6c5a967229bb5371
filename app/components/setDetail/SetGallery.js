import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePhotoViewer } from '../sets/usePhotoViewer.js';
import Photo from '../ui/Photo.js';
import PhotoPager from '../ui/PhotoPager.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

const MAX_DOT_COUNT = 10;

const SetGallery = ({ set, height }) => {
  const { tw } = useTheme();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const { openPhoto, photoViewer } = usePhotoViewer(set.photos);
  const { photos, thumbnailUrl } = set;

  const renderPhoto = (photo, index) => (
    <Touchable
      aria-label={`Open photo ${index + 1} of ${photos.length}`}
      onPress={() => openPhoto(index)}
      style={tw`flex-1`}
    >
      <Photo
        photo={photo}
        thumbnail={index === 0 ? (thumbnailUrl ?? photo) : null}
        placeholderSize={72}
        style={tw`column flex-1`}
      />
    </Touchable>
  );

  if (photos.length === 0) {
    return <Photo photo={thumbnailUrl} placeholderSize={72} style={{ height }} />;
  }
  return (
    <View style={{ height }}>
      <PhotoPager
        photos={photos}
        height={height}
        renderPhoto={renderPhoto}
        onIndexChange={setVisibleIndex}
      />
      {photos.length > 1 && (
        <View aria-hidden pointerEvents="none" style={tw`absolute bottom-3 self-center`}>
          {photos.length > MAX_DOT_COUNT ? (
            <Tag label={`${visibleIndex + 1} of ${photos.length}`} tone="overlay" />
          ) : (
            <View style={tw`flex-row gap-1.5 rounded-full bg-overlay px-2 py-1.5`}>
              {photos.map((_, index) => (
                <View
                  key={index}
                  style={tw.style(
                    'h-1.5 rounded-full bg-white',
                    index === visibleIndex ? 'w-3.5' : 'w-1.5 opacity-50',
                  )}
                />
              ))}
            </View>
          )}
        </View>
      )}
      {photoViewer}
    </View>
  );
};

export default SetGallery;
