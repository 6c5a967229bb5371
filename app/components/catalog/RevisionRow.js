import { canRevertRevision } from '@scanline-scout/common/schemas/models.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { formatAge } from '../../utils/dates.js';
import { formatUsername } from '../../utils/username.js';
import ReportDialog from '../moderation/ReportDialog.js';
import PersonMenu from '../people/PersonMenu.js';
import RevisionDiff from '../revisions/RevisionDiff.js';
import Avatar from '../ui/Avatar.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import RevertButton from './RevertButton.js';

function describeRevision({ kind, mergedModelName }) {
  return {
    create: 'Added the model',
    edit: 'Edited',
    merge: `Merged in ${mergedModelName ?? 'a model'}`,
  }[kind];
}

const RevisionRow = ({ revision }) => {
  const { tw } = useTheme();
  const currentUser = useCurrentUser();
  const runSignedIn = useSignInGate();
  const age = useClockValue((now) => formatAge(revision.createdAt, now));
  const [isReporting, setIsReporting] = useState(false);
  const isLive = revision.status === 'live';
  const canRevert = isLive && currentUser !== null && canRevertRevision(currentUser, revision);
  const reportAction = {
    label: 'Report this edit',
    icon: 'flag-outline',
    onPress: () => runSignedIn(() => setIsReporting(true)),
  };

  return (
    <View testID="revision-row" style={tw`gap-2`}>
      <View style={tw`min-h-11 flex-row items-center gap-2`}>
        <Avatar username={revision.user?.username} size={32} />
        <View style={tw`flex-1`}>
          <Text variant="small" weight="semibold" numberOfLines={1}>
            {formatUsername(revision.user)}
          </Text>
          <Text variant="caption" color="secondary">
            {describeRevision(revision)} {age}
          </Text>
        </View>
        {!isLive && <Tag label="Reverted" tone="warning" style={tw`self-center`} />}
        {canRevert && <RevertButton revision={revision} />}
        {revision.userId !== currentUser?.id && (
          <PersonMenu user={revision.user} otherActions={[reportAction]} />
        )}
      </View>
      <RevisionDiff diff={revision.diff} />
      <ReportDialog
        targetType="revision"
        targetId={revision.id}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </View>
  );
};

export default RevisionRow;
