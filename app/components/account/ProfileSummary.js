import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import ProfileStat from './ProfileStat.js';

const ProfileSummary = ({ user }) => {
  const { tw } = useTheme();

  return (
    <>
      <View style={tw`items-center gap-1`}>
        <Avatar username={user.username} size={80} />
        <Text role="heading" variant="heading" style={tw`max-w-full pt-1 text-center`}>
          {user.username}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {user.email}
        </Text>
        {user.role === 'moderator' && (
          <Tag label="Moderator" icon="shield-checkmark" tone="purple" style={tw`self-center`} />
        )}
      </View>
      <Card>
        <View style={tw`flex-row`}>
          <ProfileStat label="Points" value={user.points.toLocaleString('en-US')} />
          <View style={tw`w-px bg-border`} />
          <ProfileStat label="Rank" value={`#${user.rank.toLocaleString('en-US')}`} />
        </View>
        <Text variant="caption" color="secondary" style={tw`text-center`}>
          Earn points by editing models, linking sets to them, flagging duplicates and logging
          finds.
        </Text>
      </Card>
    </>
  );
};

export default ProfileSummary;
