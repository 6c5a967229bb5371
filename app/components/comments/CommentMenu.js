import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { deleteComment, invalidateComments } from '../../service/comments.js';
import { useStartConversation } from '../messages/useStartConversation.js';
import ReportMenu from '../moderation/ReportMenu.js';
import { usePersonActions } from '../people/usePersonActions.js';
import ActionSheet from '../ui/ActionSheet.js';

const DELETE_PROMPT = {
  icon: 'trash-outline',
  title: 'Delete this comment?',
  message: "It will also be removed from the set's history.",
  confirmLabel: 'Delete',
};

const CommentMenu = ({ set, comment, ...sheetProps }) => {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const currentUser = useCurrentUser();
  const startConversation = useStartConversation();
  const personActions = usePersonActions(comment.user);
  const deleteMutation = useMutation({
    mutationFn: () => deleteComment(comment.id),
    onError: showErrorToast,
    onSettled: () => invalidateComments(queryClient),
  });

  const handleDelete = async () => {
    if (await confirm(DELETE_PROMPT)) {
      deleteMutation.mutate();
    }
  };

  if (comment.userId === currentUser?.id) {
    const deleteAction = {
      label: 'Delete comment',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: handleDelete,
    };
    return <ActionSheet title={comment.body} actions={[deleteAction]} {...sheetProps} />;
  }

  const messageAction = comment.user && {
    label: `Message ${comment.user.username}`,
    icon: 'chatbubble-ellipses-outline',
    onPress: () => startConversation(comment.userId, set),
  };

  return (
    <ReportMenu
      title={comment.body}
      targetType="comment"
      targetId={comment.id}
      otherActions={[messageAction, ...personActions]}
      {...sheetProps}
    />
  );
};

export default CommentMenu;
