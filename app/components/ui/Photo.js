import { onlineManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPhotoUri } from '../../utils/photoUri.js';
import HiddenPhoto from './HiddenPhoto.js';
import Icon from './Icon.js';

/**
 * An image that shows a placeholder when `photo` is missing or fails to load.
 * `thumbnail` is a card-sized copy, usually cached, that shows until `photo` has loaded.
 */
const Photo = ({
  photo,
  thumbnail,
  size,
  label,
  resizeMode = 'cover',
  placeholderSize = 36,
  style,
}) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState(null);
  const uri = getPhotoUri(photo, size);
  // A photo that failed while offline is retried after the reconnect.
  const hasFailed = failure?.uri === uri && (failure.wasOnline || !isOnline);

  const handleError = useCallback(
    () => setFailure({ uri, wasOnline: onlineManager.isOnline() }),
    [uri],
  );

  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-neutral-soft`, style]}>
      {(!uri || hasFailed) && (
        <View accessible role="img" aria-label="No photo" style={tw`opacity-60`}>
          <Icon name="television-classic" size={placeholderSize} color="secondary" />
        </View>
      )}
      {thumbnail && (
        <Image
          aria-hidden
          source={{ uri: getPhotoUri(thumbnail, 'card') }}
          resizeMode={resizeMode}
          style={tw`absolute inset-0`}
        />
      )}
      {uri && !hasFailed && (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          // Android decodes remote images at full size unless told to downsample them.
          resizeMethod={size ? 'resize' : 'auto'}
          onError={handleError}
          style={tw`absolute inset-0`}
        />
      )}
      {hasFailed && uri !== photo && (
        <HiddenPhoto photoKey={photo} size={size} label={label} resizeMode={resizeMode} />
      )}
    </View>
  );
};

export default Photo;
