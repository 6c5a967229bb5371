import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatModelName } from '../../utils/modelText.js';
import { buildTimelineRows } from '../../utils/timeline.js';
import { formatUsername } from '../../utils/username.js';
import RevisionDiff from '../revisions/RevisionDiff.js';
import SetRow from '../sets/SetRow.js';
import TimelineRow from '../sets/TimelineRow.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import Text from '../ui/Text.js';
import { TARGET_TYPE_DETAILS } from './targetTypes.js';

const AuthoredContent = ({ author, linkLabel, onOpenLink, children }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-2 rounded-xl border border-border p-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Avatar username={author?.username} size={28} />
        <Text variant="small" weight="semibold" numberOfLines={1} style={tw`flex-1`}>
          {formatUsername(author)}
        </Text>
        {onOpenLink && (
          <Button
            label={linkLabel}
            variant="text"
            isCompact
            onPress={onOpenLink}
            style={tw`-m-2`}
          />
        )}
      </View>
      {children}
    </View>
  );
};

const ReportedSet = ({ set }) =>
  set ? <SetRow set={set} /> : <Notice tone="neutral" message="This set has been removed." />;

/** Shows what `report` is about. */
const ReportTarget = ({ report }) => {
  const navigation = useNavigation();
  const { targetType, target, author, duplicateOfSetId, duplicateOf } = report;

  if (targetType === 'set') {
    return (
      <>
        <ReportedSet set={target} />
        {duplicateOfSetId && (
          <>
            <Text variant="overline" color="secondary">
              May be the same as
            </Text>
            <ReportedSet set={duplicateOf} />
          </>
        )}
      </>
    );
  }
  if (targetType === 'user') {
    return <AuthoredContent author={author} />;
  }
  if (!target) {
    return (
      <AuthoredContent author={author}>
        <Text color="secondary">This {TARGET_TYPE_DETAILS[targetType].noun} has been removed.</Text>
      </AuthoredContent>
    );
  }
  if (targetType === 'revision') {
    const openModel = () => navigation.push('ModelDetail', { modelId: target.modelId });
    return (
      <AuthoredContent author={author} linkLabel="View model" onOpenLink={openModel}>
        <Text weight="medium">
          {target.kind === 'create' ? 'Added' : 'Edited'} {formatModelName(target)}
          {target.status === 'reverted' && ' (reverted)'}
        </Text>
        <RevisionDiff diff={target.diff} />
      </AuthoredContent>
    );
  }
  const openSet = () => navigation.push('SetDetail', { setId: target.setId });
  if (targetType === 'entry') {
    const [row] = buildTimelineRows([target]);
    return (
      <AuthoredContent author={author} linkLabel="View set" onOpenLink={openSet}>
        <TimelineRow row={row} isLast />
      </AuthoredContent>
    );
  }
  return (
    <AuthoredContent
      author={author}
      linkLabel="View set"
      onOpenLink={targetType === 'comment' ? openSet : undefined}
    >
      <Text selectable>{target.body}</Text>
    </AuthoredContent>
  );
};

export default ReportTarget;
