import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';

const VARIANT_CLASSES = {
  title: 'font-bold text-[24px] leading-[30px]',
  heading: 'font-bold text-[20px] leading-[26px]',
  subheading: 'font-semibold text-[17px] leading-[23px]',
  label: 'font-semibold text-[15px] leading-[20px]',
  body: 'font-regular text-[15px] leading-[21px]',
  small: 'font-regular text-[13px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  micro: 'font-semibold text-[11px] leading-[14px]',
  overline: 'font-semibold text-[11px] leading-[14px] uppercase tracking-[0.6px]',
  mono: 'font-mono-bold text-[15px] leading-[22px]',
};

const Text = ({ variant = 'body', color = 'primary', weight, style, ...textProps }) => {
  const { tw } = useTheme();

  return (
    <NativeText
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        tw.style(VARIANT_CLASSES[variant], `text-${color}`, weight && `font-${weight}`),
        style,
      ]}
      {...textProps}
    />
  );
};

export default Text;
