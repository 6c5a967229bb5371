import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { getUploadProgress } from './draftText.js';

const UploadProgress = ({ draft, style }) => {
  const { tw } = useTheme();
  const percent = Math.round(getUploadProgress(draft).fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-border`, style]}
    >
      <View style={[tw`h-full rounded-full bg-accent`, { width: `${percent}%` }]} />
    </View>
  );
};

export default UploadProgress;
