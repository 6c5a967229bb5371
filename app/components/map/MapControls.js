import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import IconButton from '../ui/IconButton.js';

const ZOOM_FACTOR = 2;

/** The buttons over the map, with `children` below them. */
const MapControls = ({ locator, onScale, children }) => {
  const { tw } = useTheme();
  const bottom = useBottomInset();

  return (
    <View
      pointerEvents="box-none"
      style={[tw`absolute inset-x-2 items-end gap-1 pb-2`, { bottom }]}
    >
      <IconButton
        icon="add"
        label="Zoom in"
        variant="floating"
        onPress={() => onScale(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="floating"
        onPress={() => onScale(ZOOM_FACTOR)}
      />
      <IconButton
        icon="locate"
        label="Center on my location"
        variant="floating"
        color="accent"
        isDisabled={locator.isLocating}
        onPress={locator.locateDevice}
        style={tw`my-1`}
      />
      {children}
    </View>
  );
};

export default MapControls;
