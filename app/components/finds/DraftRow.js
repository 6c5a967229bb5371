import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { isPurchaseOfDeletedSet } from '../../service/drafts/draft.js';
import { formatCalendarDate } from '../../utils/dates.js';
import { formatCount } from '../../utils/plural.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import Photo from '../ui/Photo.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import { useDraftQueue } from './DraftQueueContext.js';
import UploadProgress from './UploadProgress.js';
import { describeDraft, describeUploadStatus } from './draftText.js';
import { usePhotoSources } from './usePhotoSources.js';

const DISCARD_PROMPT = {
  icon: 'trash-outline',
  title: 'Discard this draft?',
  message: "It won't be uploaded, and the photos you added to it will be deleted.",
  confirmLabel: 'Discard draft',
};

const DraftRow = ({ item }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const queue = useDraftQueue();
  const { draft, status, message } = item;
  const { clientId, refusal } = draft;
  const { name, category, date, photos } = describeDraft(draft);
  const [coverSource] = usePhotoSources(photos);
  const photoCount = photos.length > 0 && formatCount(photos.length, 'photo');
  const details = [category, date && formatCalendarDate(date), photoCount].filter(Boolean);
  const needsDecision = refusal?.conflicts || isPurchaseOfDeletedSet(draft);

  const handleDiscard = async () => {
    if (await confirm(DISCARD_PROMPT)) {
      await queue.discardDraft(draft).catch(showErrorToast);
    }
  };

  const renderButton = (label, variant, onPress) => (
    <Button isCompact label={label} variant={variant} onPress={onPress} style={tw`grow`} />
  );

  return (
    <View testID="draft-row" style={tw`gap-3 rounded-xl border border-border bg-card p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Photo photo={coverSource} size="card" style={tw`h-20 w-20 rounded-lg`} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {details.join(' · ')}
          </Text>
          <Tag {...describeUploadStatus(item)} />
        </View>
      </View>
      {status === 'uploading' && <UploadProgress draft={draft} />}
      <Notice message={message} tone={status === 'refused' ? 'danger' : 'warning'} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {renderButton('Discard', 'secondary', handleDiscard)}
        {renderButton(needsDecision ? 'Review' : 'Edit', 'soft', () =>
          navigation.navigate('LogFind', { clientId }),
        )}
        {status === 'retrying' && renderButton('Try now', 'primary', queue.retryNow)}
      </View>
    </View>
  );
};

export default DraftRow;
