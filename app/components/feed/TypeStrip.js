import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams, updateFilters } from '../../store/filtersSlice.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const TILES = [
  { type: null, shortLabel: 'All', icon: 'apps', tone: 'accent' },
  ...SET_TYPES.map((type) => ({ type, ...SET_TYPE_DETAILS[type] })),
];

const TypeStrip = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const { types = [] } = useSelector(selectFilterParams);

  const renderTile = ({ type, shortLabel, icon, tone }) => {
    const isSelected = type ? types.includes(type) : types.length === 0;
    return (
      <Touchable
        key={shortLabel}
        role="radio"
        aria-label={shortLabel}
        aria-checked={isSelected}
        onPress={() => dispatch(updateFilters({ types: type && [type] }))}
        style={tw`min-w-15.5 grow items-center gap-1 px-1`}
      >
        <View
          style={tw.style(
            'h-12 w-12 items-center justify-center rounded-xl',
            isSelected ? 'bg-accent-fill' : `bg-${tone}-soft`,
          )}
        >
          <Icon name={icon} size={23} color={isSelected ? 'white' : tone} />
        </View>
        <Text
          variant="caption"
          weight="medium"
          color={isSelected ? 'accent' : 'secondary'}
          style={tw`text-[11px]`}
        >
          {shortLabel}
        </Text>
      </Touchable>
    );
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Set types"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={tw`column grow-0`}
      contentContainerStyle={tw`grow px-1 py-1`}
    >
      {TILES.map(renderTile)}
    </ScrollView>
  );
};

export default TypeStrip;
