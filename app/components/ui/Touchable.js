import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

const Touchable = ({ style, ...pressableProps }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    {...pressableProps}
  />
);

export default Touchable;
