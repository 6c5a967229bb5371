import Slider from '@react-native-community/slider';
import { useTheme } from '../../context/ThemeContext.js';

/** A slider over the ascending `steps`, which are spaced evenly whatever their values. */
const StepSlider = ({ label, steps, value, valueText, onChange, isDisabled = false }) => {
  const { tw, colors } = useTheme();
  const position = steps.findIndex((step) => step >= value) + 1;

  return (
    <Slider
      // The native slider is not a View, so it reads only the accessibility* props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      disabled={isDisabled}
      // Positions start at 1, because the library treats a value of 0 as missing.
      minimumValue={1}
      maximumValue={steps.length}
      step={1}
      value={position}
      onValueChange={(nextPosition) => onChange(steps[nextPosition - 1])}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={tw`h-11`}
    />
  );
};

export default StepSlider;
