import { useRef } from 'react';
import { View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import { useFavorite } from './useFavorite.js';

const PULSE_KEYFRAMES = { 0: { scale: 1 }, 0.5: { scale: 1.3 }, 1: { scale: 1 } };
const PULSE_DURATION_MS = 300;

/** A heart in a circle of diameter `size`, inside a full-size touch target. */
const FavoriteButton = ({ set, size }) => {
  const { tw } = useTheme();
  const { haptics } = useDevice();
  const { isFavorite, toggleFavorite } = useFavorite(set.id);
  const heartRef = useRef(null);

  const handlePress = () => {
    haptics.triggerImpact();
    heartRef.current.animate(PULSE_KEYFRAMES, PULSE_DURATION_MS);
    toggleFavorite();
  };

  return (
    <Touchable
      aria-label={`${isFavorite ? 'Remove from favorites' : 'Add to favorites'}: ${set.isRemoved ? 'Removed set' : set.title}`}
      onPress={handlePress}
      style={tw`h-11 w-11 items-center justify-center`}
    >
      <View
        style={[
          tw`items-center justify-center rounded-full bg-card shadow-floating`,
          { width: size, height: size },
        ]}
      >
        <AnimatableView ref={heartRef} useNativeDriver>
          <Icon
            name={isFavorite ? 'heart' : 'heart-outline'}
            size={Math.round(size * 0.57)}
            color={isFavorite ? 'pink' : 'primary'}
          />
        </AnimatableView>
      </View>
    </Touchable>
  );
};

export default FavoriteButton;
