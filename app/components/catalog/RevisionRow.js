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
import Avatar from '../ui/Avatar.js';
import IconButton from '../ui/IconButton.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import RevertButton from './RevertButton.js';
import RevisionDiff from './RevisionDiff.js';

const RevisionRow = ({ revision }) => {
  const { tw } = useTheme();
  const currentUser = useCurrentUser();
  const runSignedIn = useSignInGate();
  const age = useClockValue((now) => formatAge(revision.createdAt, now));
  const [isReporting, setIsReporting] = useState(false);
  const isLive = revision.status === 'live';
  const canRevert = isLive && currentUser !== null && canRevertRevision(currentUser, revision);

  return (
    <View testID="revision-row" style={tw`gap-2`}>
      <View style={tw`min-h-11 flex-row items-center gap-2`}>
        <Avatar username={revision.user?.username} size={32} />
        <View style={tw`flex-1`}>
          <Text variant="small" weight="semibold" numberOfLines={1}>
            {formatUsername(revision.user)}
          </Text>
          <Text variant="caption" color="secondary">
            {revision.kind === 'create' ? 'Added the model' : 'Edited'} {age}
          </Text>
        </View>
        {!isLive && <Tag label="Reverted" tone="warning" style={tw`self-center`} />}
        {canRevert && <RevertButton revision={revision} />}
        {revision.userId !== currentUser?.id && (
          <IconButton
            icon="flag-outline"
            label="Report this edit"
            color="secondary"
            iconSize={18}
            onPress={() => runSignedIn(() => setIsReporting(true))}
          />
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
