import { memo, useCallback, useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { getPhotoUri } from '../../utils/photoUri.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';

function formatPinCount(count) {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A marker's children. Android loads only an image that is the marker's direct child. */
const MapPin = ({ photo, count, isSelected, onAppearanceChange }) => {
  const { tw } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const uri = getPhotoUri(photo, 'pin');
  const frameStyle = tw.style(
    'absolute left-0.5 top-1 h-12.5 w-12.5 rounded-2xl border-[2.5px] bg-neutral-fill',
    isSelected ? 'border-pink-fill' : 'border-white',
  );

  // The component is memoized, so it renders only when its appearance changes.
  useEffect(onAppearanceChange);

  const handleError = useCallback(() => setFailedUri(uri), [uri]);

  return (
    <>
      {uri && uri !== failedUri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          fadeDuration={0}
          onLoad={onAppearanceChange}
          onError={handleError}
          style={frameStyle}
        />
      ) : (
        <View style={[frameStyle, tw`items-center justify-center`]}>
          <Icon name="television-classic" size={24} color="white" />
        </View>
      )}
      {count > 1 && (
        <View
          style={tw`absolute right-0 top-0 h-5.5 min-w-5.5 items-center justify-center rounded-full border-[1.5px] border-white bg-accent-fill px-1`}
        >
          <Text variant="micro" color="white" allowFontScaling={false}>
            {formatPinCount(count)}
          </Text>
        </View>
      )}
    </>
  );
};

export default memo(MapPin);
