import { hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import { useSelector } from 'react-redux';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useOriginPlace } from '../../service/places.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import { getOriginName } from '../../utils/filters.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const PlaceButton = ({ style }) => {
  const { tw } = useTheme();
  const { openFilters } = useFiltersSheet();
  const filters = useSelector(selectFilterParams);
  const { locality } = useOriginPlace(filters);
  const placeName = hasOrigin(filters) ? getOriginName({ ...filters, locality }) : null;

  return (
    <Touchable
      aria-label={placeName ? `Location: ${placeName}` : 'Set location'}
      onPress={() => openFilters()}
      style={[tw`max-w-full flex-row items-center gap-1`, style]}
    >
      <Icon name="location" size={14} color="white" />
      <Text
        variant="small"
        weight="medium"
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
