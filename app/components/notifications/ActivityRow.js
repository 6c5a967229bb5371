import { useLinkTo } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import PersonMenu from '../people/PersonMenu.js';
import SetThumbnail from '../sets/SetThumbnail.js';
import { useOpenSet } from '../sets/useOpenSet.js';
import Age from '../ui/Age.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { NOTIFICATION_KINDS } from './notificationKinds.js';

const ActivityRow = ({ notification, isUnread }) => {
  const { tw } = useTheme();
  const { id, kind, title, body, url, actor, set, createdAt } = notification;
  const { icon, tone, namesActor } = NOTIFICATION_KINDS[kind];
  const linkTo = useLinkTo();
  const openSet = useOpenSet(set);
  const path = url.replace(/^\w+:\//, '');
  // A notification with nothing else to open links to Activity itself.
  const isLink = path !== `/notifications/${id}`;
  const Container = isLink ? Touchable : View;

  return (
    <View testID="activity-row" style={tw`flex-row items-center rounded-xl bg-card shadow-card`}>
      <Container
        {...(isLink && { onPress: set ? openSet : () => linkTo(path) })}
        style={tw`flex-1 flex-row items-center gap-3 p-3`}
      >
        {set ? (
          <View aria-hidden>
            <SetThumbnail set={set} style={tw`h-13 w-13 rounded-2xl`} />
            <IconTile
              icon={icon}
              tone={tone}
              size={24}
              isRound
              style={tw`absolute -bottom-1 -right-1 border-2 border-card`}
            />
          </View>
        ) : (
          <IconTile icon={icon} tone={tone} size={52} style={tw`rounded-2xl`} />
        )}
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight={isUnread ? 'bold' : 'medium'}>{title}</Text>
          {body !== '' && (
            <Text variant="small" color={isUnread ? 'primary' : 'secondary'} numberOfLines={2}>
              {body}
            </Text>
          )}
          <View style={tw`flex-row items-center gap-1.5`}>
            {isUnread && (
              <View role="img" aria-label="Unread" style={tw`h-2 w-2 rounded-full bg-accent`} />
            )}
            <Age time={createdAt} color={isUnread ? 'accent' : 'secondary'} />
          </View>
        </View>
      </Container>
      {namesActor && <PersonMenu user={actor} style={tw`-ml-3`} />}
    </View>
  );
};

export default ActivityRow;
