import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { formatUsername } from '../../utils/username.js';
import Age from '../ui/Age.js';
import Avatar from '../ui/Avatar.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';

const CommentRow = ({ comment, onOpenMenu }) => {
  const { tw } = useTheme();
  const authorName = formatUsername(comment.user);
  // A guest can do nothing with the comment of a deleted account.
  const hasActions = Boolean(useCurrentUser() ?? comment.user);

  return (
    <View testID="comment" style={tw`flex-row gap-3 border-t border-border pt-3`}>
      <Avatar username={comment.user?.username} size={36} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-baseline gap-2`}>
          <Text
            variant="small"
            weight="semibold"
            color={comment.user ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={tw`shrink`}
          >
            {authorName}
          </Text>
          <Age time={comment.createdAt} style={tw`shrink-0`} />
        </View>
        <Text selectable>{comment.body}</Text>
      </View>
      {hasActions && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the comment by ${authorName}`}
          color="secondary"
          iconSize={18}
          onPress={() => onOpenMenu(comment)}
          style={tw`-mx-2.5 -mt-2.5`}
        />
      )}
    </View>
  );
};

export default CommentRow;
