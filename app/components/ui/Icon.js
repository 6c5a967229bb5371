import Ionicons from 'react-native-vector-icons/Ionicons.js';
import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons.js';
import { useTheme } from '../../context/ThemeContext.js';

/** A decorative glyph. `name` is looked up in Ionicons, then in MaterialCommunityIcons. */
const Icon = ({ name, size = 20, color = 'primary', style }) => {
  const { colors } = useTheme();
  const IconSet = Ionicons.hasIcon(name) ? Ionicons : MaterialCommunityIcons;

  return <IconSet aria-hidden name={name} size={size} color={colors[color]} style={style} />;
};

export default Icon;
