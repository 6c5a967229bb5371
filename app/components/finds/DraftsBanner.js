import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatCount } from '../../utils/plural.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { useQueueItems } from './DraftQueueContext.js';
import UploadProgress from './UploadProgress.js';
import { describeUploadStatus } from './draftText.js';

function findByStatus(items, status) {
  return items.find((item) => item.status === status);
}

/** Summarizes the waiting drafts, or only those of `setId`, and opens their list. */
const DraftsBanner = ({ setId }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const items = useQueueItems().filter(({ draft }) => !setId || draft.set?.id === setId);

  if (items.length === 0) {
    return null;
  }
  const item = findByStatus(items, 'uploading') ?? findByStatus(items, 'refused') ?? items[0];
  const { label, icon, tone } = describeUploadStatus(item);
  const title = `${formatCount(items.length, 'draft')} on this phone`;

  return (
    <Touchable
      aria-label={`${title}. ${label}`}
      onPress={() => navigation.navigate('Drafts')}
      style={tw.style(`gap-2 rounded-xl px-3 py-2.5 bg-${tone}-soft`, !setId && 'mx-2 mt-2')}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={icon} size={22} color={tone} />
        <View style={tw`flex-1`}>
          <Text variant="small" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color={tone}>
            {label}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={tone} />
      </View>
      {item.status === 'uploading' && <UploadProgress draft={item.draft} />}
    </Touchable>
  );
};

export default DraftsBanner;
