import { useWindowDimensions } from 'react-native';

/** Styles a child of a wrapping row, which wraps when `minWidth` times the font scale does not fit. */
export function useWrappingColumnStyle(minWidth) {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1 };
}
