import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatLocality } from '../../utils/setLocation.js';
import SetPrice from '../sets/SetPrice.js';
import SetThumbnail from '../sets/SetThumbnail.js';
import SourceTag from '../sets/SourceTag.js';
import { useEndedLabel } from '../sets/useEndedLabel.js';
import Notice from '../ui/Notice.js';
import Text from '../ui/Text.js';

const MergeResult = ({ set }) => {
  const { tw } = useTheme();
  const endedLabel = useEndedLabel(set);

  return (
    <View testID="merge-result" style={tw`gap-2 rounded-xl bg-accent-soft p-3`}>
      <Text variant="overline" color="accent">
        After merging
      </Text>
      <View style={tw`flex-row items-center gap-3`}>
        <SetThumbnail set={set} style={tw`h-20 w-20 rounded-lg`} />
        <View style={tw`flex-1 gap-0.5`}>
          <SetPrice set={set} isEnded={endedLabel !== null} />
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {set.title}
          </Text>
          <Text variant="caption">
            {[formatLocality(set), endedLabel].filter(Boolean).join(' · ')}
          </Text>
          <SourceTag set={set} />
        </View>
      </View>
    </View>
  );
};

/** Shows what a merge would give, or why it would be refused. */
const MergePreview = ({ preview: { result, refusal } }) =>
  result ? <MergeResult set={result} /> : <Notice tone="warning" message={refusal} />;

export default MergePreview;
