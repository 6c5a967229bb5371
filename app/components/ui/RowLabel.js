import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Text from './Text.js';

const RowLabel = ({ label, description }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-1`}>
      <Text weight="medium">{label}</Text>
      {Boolean(description) && (
        <Text variant="small" color="secondary">
          {description}
        </Text>
      )}
    </View>
  );
};

export default RowLabel;
