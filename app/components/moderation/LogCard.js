import { View } from 'react-native';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { useUndoAction } from '../../service/reports.js';
import { formatUsername } from '../../utils/username.js';
import Age from '../ui/Age.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import { ACTION_DETAILS } from './moderationActions.js';

const LogCard = ({ item }) => {
  const { tw } = useTheme();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const undo = useUndoAction({ onSuccess: () => showToast('Undone.'), onError: showErrorToast });
  const { icon, describeLogItem, buildUndoPrompt } = ACTION_DETAILS[item.action];

  const handleUndo = async () => {
    const prompt = { icon: 'arrow-undo-outline', tone: 'accent', confirmLabel: 'Undo' };
    if (await confirm({ ...prompt, ...buildUndoPrompt(item) })) {
      undo.mutate(item.id);
    }
  };

  return (
    <Card testID="log-item">
      <View style={tw`flex-row items-start gap-3`}>
        <IconTile icon={icon} tone={item.canUndo ? 'warning' : 'neutral'} />
        <View style={tw`flex-1 gap-1`}>
          <View style={tw`flex-row items-baseline gap-2`}>
            <Text role="heading" variant="label" style={tw`flex-1`}>
              {describeLogItem(item)}
            </Text>
            <Age time={item.createdAt} />
          </View>
          <Text variant="caption" color="secondary">
            {formatUsername(item.moderator)} · {item.reason}
          </Text>
          {item.targetType !== 'user' && Boolean(item.targetText) && (
            <Text variant="small" numberOfLines={4}>
              “{item.targetText}”
            </Text>
          )}
          {item.undoneAt && <Tag label={`Undone by ${formatUsername(item.undoneBy)}`} />}
          {item.canUndo && (
            <Button
              label="Undo"
              variant="soft"
              isCompact
              isLoading={undo.isPending}
              onPress={handleUndo}
              style={tw`mt-1 self-start`}
            />
          )}
        </View>
      </View>
    </Card>
  );
};

export default LogCard;
