import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import EmptyState from '../ui/EmptyState.js';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-1 bg-page`}>
      <EmptyState
        icon="television-classic-off"
        title="We lost the picture"
        hint="Something went wrong in the app. Your account and saved drafts are safe."
        actionLabel="Restart"
        onAction={resetErrorBoundary}
      />
    </View>
  );
};

export default CrashScreen;
