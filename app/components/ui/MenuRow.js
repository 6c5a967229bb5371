import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import RowLabel from './RowLabel.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A settings row, which is a link when `onPress` is given. */
const MenuRow = ({ icon, tone, label, description, value, onPress, trailing }) => {
  const { tw } = useTheme();
  const rowStyle = tw`min-h-14 flex-row items-center gap-3 rounded-xl bg-card px-3 py-2.5 shadow-card`;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowLabel label={label} description={description} />
      {value != null && (
        <Text color="secondary" numberOfLines={1} style={tw`max-w-2/5`}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={rowStyle}>
        {content}
        {!trailing && <Icon name="chevron-forward" size={18} color="secondary" />}
      </Touchable>
    );
  }
  return <View style={rowStyle}>{content}</View>;
};

export default MenuRow;
