import { MAX_RADIUS_MI, MIN_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';
import SwitchRow from '../ui/SwitchRow.js';
import StepSlider from './StepSlider.js';

const RADIUS_STEPS_MI = [
  MIN_RADIUS_MI,
  10,
  15,
  20,
  25,
  30,
  40,
  50,
  75,
  100,
  150,
  200,
  250,
  300,
  400,
  MAX_RADIUS_MI,
  Infinity,
];
const RADIUS_CHOICES = [25, 50, 100, ANY_RADIUS];

const DistanceFields = () => {
  const { tw } = useTheme();
  const { field: radiusField } = useController({ name: 'radiusMi' });
  const { field: shippingField } = useController({ name: 'shipsToMe' });
  const hasOrigin = Boolean(useWatch({ name: 'postalCode' }));
  const isAnyRadius = radiusField.value === ANY_RADIUS;
  const hasRadius = hasOrigin && !isAnyRadius;
  const radiusText = isAnyRadius ? 'Any distance' : `Within ${radiusField.value} mi`;

  return (
    <FieldFrame
      label="Distance"
      icon="navigate-outline"
      counter={hasOrigin ? radiusText : 'Enter a postal code first'}
    >
      <View style={tw.style(!hasOrigin && 'opacity-50')}>
        <StepSlider
          label="Distance"
          steps={RADIUS_STEPS_MI}
          value={isAnyRadius ? Infinity : radiusField.value}
          valueText={radiusText}
          isDisabled={!hasOrigin}
          onChange={(radiusMi) =>
            radiusField.onChange(radiusMi === Infinity ? ANY_RADIUS : radiusMi)
          }
        />
        <RadioChips
          label="Common distances"
          options={RADIUS_CHOICES}
          getLabel={(radiusMi) => (radiusMi === ANY_RADIUS ? 'Any' : `${radiusMi} mi`)}
          value={radiusField.value}
          onChange={radiusField.onChange}
          disabled={!hasOrigin}
          style={tw`grow`}
        />
      </View>
      <SwitchRow
        label="Ships to me"
        description="Add farther sets that ship to your country."
        isOn={shippingField.value}
        onToggle={shippingField.onChange}
        isDisabled={!hasRadius}
      />
    </FieldFrame>
  );
};

export default DistanceFields;
