import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { selectHome } from '../../store/filtersSlice.js';
import { convertFromRadiusMi, convertToRadiusMi } from '../../utils/filters.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';
import SwitchRow from '../ui/SwitchRow.js';
import OriginFields from './OriginFields.js';
import StepSlider from './StepSlider.js';

// Each list spans the radii that the server accepts.
const RADIUS_STEPS = {
  mi: [5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300, 400, 500, Infinity],
  km: [10, 15, 20, 25, 30, 40, 50, 80, 100, 150, 200, 250, 300, 400, 500, 800, Infinity],
};
const RADIUS_CHOICES = [25, 50, 100, Infinity];

const DistanceFields = () => {
  const { tw } = useTheme();
  const units = useUnits();
  const home = useSelector(selectHome);
  const { field: radiusField } = useController({ name: 'radiusMi' });
  const { field: shippingField } = useController({ name: 'shipsToMe' });
  const hasPlace = useWatch({ name: ['postalCode', 'place'] }).some(Boolean);
  const isAnyRadius = radiusField.value === ANY_RADIUS;
  const radius = isAnyRadius ? Infinity : convertFromRadiusMi(radiusField.value, units);
  const radiusText = isAnyRadius ? 'Any distance' : `Within ${radius} ${units.distanceUnit}`;

  const changeRadius = (nextRadius) =>
    radiusField.onChange(
      nextRadius === Infinity ? ANY_RADIUS : convertToRadiusMi(nextRadius, units),
    );

  return (
    <View style={tw`gap-3`}>
      <OriginFields home={home} />
      <FieldFrame
        label="Distance"
        icon="navigate-outline"
        counter={hasPlace ? radiusText : 'Enter a place first'}
      >
        <View style={tw.style(!hasPlace && 'opacity-50')}>
          <StepSlider
            label="Distance"
            steps={RADIUS_STEPS[units.distanceUnit]}
            value={radius}
            valueText={radiusText}
            isDisabled={!hasPlace}
            onChange={changeRadius}
          />
          <RadioChips
            label="Common distances"
            options={RADIUS_CHOICES}
            getLabel={(choice) => (choice === Infinity ? 'Any' : `${choice} ${units.distanceUnit}`)}
            value={radius}
            onChange={changeRadius}
            disabled={!hasPlace}
            style={tw`grow`}
          />
        </View>
        <SwitchRow
          label="Ships to me"
          description="Add farther sets that ship to your country."
          isOn={shippingField.value}
          onToggle={shippingField.onChange}
          isDisabled={!hasPlace || isAnyRadius}
        />
      </FieldFrame>
    </View>
  );
};

export default DistanceFields;
