import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Photo from '../ui/Photo.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

// The cell's padding holds the corner of the remove button.
export const PHOTO_CELL_CLASSES = 'w-[33.3%] pr-2 pt-2';
export const PHOTO_TILE_CLASSES = 'aspect-square w-full rounded-xl';

const PhotoTile = ({ source, number, isCover, onPress, onRemove }) => {
  const { tw } = useTheme();

  return (
    <View style={tw.style(PHOTO_CELL_CLASSES)}>
      <Touchable aria-label={`Photo ${number}${isCover ? ', cover' : ''}`} onPress={onPress}>
        <Photo photo={source} size="card" style={tw.style(PHOTO_TILE_CLASSES)} />
        {isCover && (
          <Tag label="Cover" icon="star" tone="overlay" style={tw`absolute bottom-1.5 left-1.5`} />
        )}
      </Touchable>
      <Touchable
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        style={tw`absolute right-0 top-0 h-11 w-11 items-end`}
      >
        <View
          style={tw`h-7 w-7 items-center justify-center rounded-full border-2 border-page bg-danger-fill`}
        >
          <Icon name="close" size={16} color="white" />
        </View>
      </Touchable>
    </View>
  );
};

export default PhotoTile;
