import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { TextInput, View } from 'react-native';
import { INPUT_TEXT_CLASSES } from '../../assets/css/Field.styles.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchField = ({
  value,
  onChangeText,
  label = 'Search',
  placeholder = label,
  style,
  ...inputProps
}) => {
  const { tw, colors, isDark } = useTheme();

  return (
    <View style={[tw`min-h-11 flex-row items-center rounded-lg bg-field pl-3`, style]}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={tw.style(INPUT_TEXT_CLASSES, 'min-h-11 px-2 py-2')}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;
