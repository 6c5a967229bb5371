import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import ActionSheet from '../ui/ActionSheet.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import FieldFrame from '../ui/FieldFrame.js';
import PhotoViewer from '../ui/PhotoViewer.js';
import Skeleton from '../ui/Skeleton.js';
import PhotoTile, { PHOTO_CELL_CLASSES, PHOTO_TILE_CLASSES } from './PhotoTile.js';
import PhotoUploadBox from './PhotoUploadBox.js';
import { usePhotoSources } from './usePhotoSources.js';

/** `picker` comes from `usePhotoPicker`. With `hasCover`, the first photo is the set's cover. */
const PhotosField = ({ picker, hasCover, isSaving }) => {
  const { tw } = useTheme();
  const { field } = useController({ name: 'photos' });
  const photos = field.value;
  const sources = usePhotoSources(photos);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const omitPhoto = (index) => photos.filter((photo) => photo !== photos[index]);
  const removePhoto = (index) => field.onChange(omitPhoto(index));
  const makeCover = (index) => field.onChange([photos[index], ...omitPhoto(index)]);

  const openMenu = (index) => {
    setSelectedIndex(index);
    setIsMenuOpen(true);
  };

  const menuActions = [
    { label: 'View photo', icon: 'expand-outline', onPress: () => setIsViewerOpen(true) },
    hasCover &&
      selectedIndex > 0 && {
        label: 'Use as cover',
        icon: 'star-outline',
        onPress: () => makeCover(selectedIndex),
      },
    {
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removePhoto(selectedIndex),
    },
  ].filter(Boolean);

  return (
    <FieldFrame
      label="Photos"
      icon="camera-outline"
      counter={`${photos.length}/${MAX_PHOTO_COUNT}`}
    >
      {photos.length < MAX_PHOTO_COUNT && (
        <PhotoUploadBox
          isCompact={photos.length + picker.importingCount > 0}
          isDisabled={isSaving || picker.importingCount > 0}
          onTakePhoto={picker.takePhoto}
          onChoosePhotos={picker.choosePhotos}
        />
      )}
      <DeviceNotice {...picker.notice} />
      {photos.length + picker.importingCount > 0 && (
        <View style={tw`-mr-2 flex-row flex-wrap`}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.fileName ?? photo.key}
              source={sources[index]}
              number={index + 1}
              isCover={hasCover && index === 0}
              onPress={() => openMenu(index)}
              onRemove={() => removePhoto(index)}
            />
          ))}
          {Array.from({ length: picker.importingCount }, (_, index) => (
            <View key={index} style={tw.style(PHOTO_CELL_CLASSES)}>
              <Skeleton style={tw.style(PHOTO_TILE_CLASSES)} />
            </View>
          ))}
        </View>
      )}
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={`Photo ${selectedIndex + 1}`}
        actions={menuActions}
      />
      {isViewerOpen && (
        <PhotoViewer
          photos={sources}
          initialIndex={selectedIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default PhotosField;
