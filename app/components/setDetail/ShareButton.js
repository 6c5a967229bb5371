import { useConfig } from '../../context/ConfigContext.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useToast } from '../../context/ToastContext.js';
import IconButton from '../ui/IconButton.js';

const ShareButton = ({ set }) => {
  const device = useDevice();
  const publicUrl = useConfig()?.publicUrl;
  const showToast = useToast();

  const shareSet = async () => {
    const url = publicUrl ? `${publicUrl}/s/${set.id}` : `scanlinescout://sets/${set.id}`;
    try {
      await device.share.shareLink({ title: set.title, url });
    } catch {
      showToast("We couldn't share this set.", { tone: 'danger' });
    }
  };

  return <IconButton icon="share-outline" label="Share" variant="floating" onPress={shareSet} />;
};

export default ShareButton;
