import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Photo from '../ui/Photo.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** A set or a draft in My Collection. `tag` holds the props of a `Tag` on the photo. */
const CollectionCard = ({ photo, title, caption, tag, menuButton, onPress, style }) => {
  const { tw } = useTheme();

  return (
    <View testID="collection-card" style={[tw`rounded-xl bg-card shadow-card`, style]}>
      <Touchable onPress={onPress} style={tw`grow`}>
        <View>
          <Photo photo={photo} size="card" style={tw`aspect-4/3 w-full rounded-t-xl`} />
          {tag && (
            <View style={tw`absolute inset-x-1.5 bottom-1.5 flex-row`}>
              <Tag {...tag} />
            </View>
          )}
        </View>
        <View style={tw`min-h-11 gap-0.5 pb-2.5 pl-2.5 pr-7 pt-2`}>
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
      {/* A sibling of the card's button, because screen readers cannot reach nested buttons. */}
      <View style={tw`absolute bottom-0 right-0`}>{menuButton}</View>
    </View>
  );
};

export default CollectionCard;
