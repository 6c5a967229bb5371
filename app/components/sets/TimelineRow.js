import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import IconTile from '../ui/IconTile.js';
import Photo from '../ui/Photo.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { usePhotoViewer } from './usePhotoViewer.js';

const TimelineRow = ({ row, isLast, menu }) => {
  const { tw } = useTheme();
  const { openPhoto, photoViewer } = usePhotoViewer(row.photos);
  const { icon, tone, title, detail, caption, photos } = row;

  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`w-9 items-center`}>
        <IconTile icon={icon} tone={tone} size={32} isRound />
        {!isLast && <View style={tw`my-1 w-0.5 flex-1 rounded-full bg-border`} />}
      </View>
      <View style={tw.style('flex-1 gap-0.5', !isLast && 'pb-4')}>
        <Text weight="medium">{title}</Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        {photos.length > 0 && (
          <View style={tw`mt-1.5 flex-row flex-wrap gap-1.5`}>
            {photos.map((photo, index) => (
              <Touchable
                key={photo}
                aria-label={`Open entry photo ${index + 1} of ${photos.length}`}
                onPress={() => openPhoto(index)}
              >
                <Photo
                  photo={photo}
                  size="pin"
                  placeholderSize={24}
                  style={tw`h-16 w-16 rounded-lg`}
                />
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {menu}
      {photoViewer}
    </View>
  );
};

export default TimelineRow;
