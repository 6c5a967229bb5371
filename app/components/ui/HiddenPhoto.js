import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { getOwnPhotoQueryOptions } from '../../service/media.js';

/** Asks again, as the signed-in user, for a photo that failed: its uploader may still see it. */
const HiddenPhoto = ({ photoKey, size, label, resizeMode }) => {
  const { tw } = useTheme();
  const enabled = Boolean(useCurrentUser());
  const { data: uri } = useQuery({ ...getOwnPhotoQueryOptions(photoKey, size), enabled });

  return (
    uri && (
      <Image
        source={{ uri }}
        accessible={Boolean(label)}
        aria-label={label}
        resizeMode={resizeMode}
        style={tw`absolute inset-0`}
      />
    )
  );
};

export default HiddenPhoto;
