import { useSelector } from 'react-redux';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { useFiltersSheet } from './useFiltersSheet.js';
import { usePlace } from './usePlace.js';

const PlaceButton = () => {
  const { tw } = useTheme();
  const { openFilters } = useFiltersSheet();
  const filters = useSelector(selectFilterParams);
  const placeName = usePlace(filters).data?.locality ?? filters.postalCode;

  return (
    <Touchable
      aria-label={placeName ? `Location: ${placeName}` : 'Set location'}
      onPress={() => openFilters()}
      style={tw`min-h-11 shrink flex-row items-center gap-1`}
    >
      <Icon name="location" size={16} color="white" />
      <Text
        variant="small"
        weight="semibold"
        color="white"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={tw`shrink`}
      >
        {placeName ?? 'Set location'}
      </Text>
      <Icon name="chevron-down" size={14} color="white" />
    </Touchable>
  );
};

export default PlaceButton;
