import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const PhotoUploadBox = ({ isCompact, isDisabled, onTakePhoto, onChoosePhotos }) => {
  const { tw } = useTheme();

  const renderButton = (icon, label, onPress) => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw.style(
        'flex-1 items-center justify-center p-2',
        isCompact ? 'min-h-11 flex-row gap-2' : 'min-h-20 gap-1',
      )}
    >
      <Icon name={icon} size={isCompact ? 20 : 26} color="accent" />
      <Text variant="small" weight="semibold" color="accent" style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={tw`flex-row rounded-xl border-[1.5px] border-dashed border-accent bg-inset`}>
      {renderButton('camera-outline', 'Take photo', onTakePhoto)}
      <View style={tw`my-3 w-px bg-border`} />
      {renderButton('images-outline', 'Choose photos', onChoosePhotos)}
    </View>
  );
};

export default PhotoUploadBox;
