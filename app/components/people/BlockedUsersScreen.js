import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { BLOCKED_USERS_QUERY } from '../../service/blocks.js';
import { formatDate } from '../../utils/dates.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import UnblockButton from './UnblockButton.js';

const BlockedUsersScreen = () => {
  const { tw } = useTheme();
  const query = usePagedQuery(BLOCKED_USERS_QUERY);

  const renderUser = ({ item: user }) => (
    <Card style={tw`flex-row items-center p-3`}>
      <Avatar username={user.username} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="label" numberOfLines={1}>
          {user.username}
        </Text>
        <Text variant="caption" color="secondary">
          Blocked {formatDate(user.blockedAt)}
        </Text>
      </View>
      <UnblockButton user={user} />
    </Card>
  );

  return (
    <Screen title="Blocked users" isGrouped>
      <PagedList
        query={query}
        renderItem={renderUser}
        empty={
          <EmptyState
            icon="ban-outline"
            title="No one is blocked"
            hint="To block someone, open the menu beside their name."
          />
        }
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
