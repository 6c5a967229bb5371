import { useContext } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Notice from '../ui/Notice.js';
import { PollFailureContext } from './SetPollingProvider.js';

/** Shown while the poll of the visible sets fails. It floats, because a banner would move them. */
const PollFailureNotice = () => {
  const { tw } = useTheme();
  const bottom = useBottomInset();
  const isOnline = useIsOnline();
  const hasPollFailed = useContext(PollFailureContext);

  if (!hasPollFailed || !isOnline) {
    return null;
  }
  return (
    <View pointerEvents="none" style={[tw`absolute inset-x-4 mb-2`, { bottom }]}>
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="Can't update. These sets may have changed."
        style={tw`column shadow-floating`}
      />
    </View>
  );
};

export default PollFailureNotice;
