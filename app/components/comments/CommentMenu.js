import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { deleteComment } from '../../service/comments.js';
import { useStartConversation } from '../messages/useStartConversation.js';
import ReportDialog from '../moderation/ReportDialog.js';
import ActionSheet from '../ui/ActionSheet.js';
import { invalidateComments } from './commentCache.js';

const DELETE_PROMPT = {
  icon: 'trash-outline',
  title: 'Delete this comment?',
  message: "It will also be removed from the set's history.",
  confirmLabel: 'Delete',
};

const CommentMenu = ({ comment, isVisible, onClose }) => {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const currentUser = useCurrentUser();
  const runSignedIn = useSignInGate();
  const startConversation = useStartConversation();
  const [isReporting, setIsReporting] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteComment(comment.id),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    onSettled: () => invalidateComments(queryClient),
  });

  const handleDelete = async () => {
    if (await confirm(DELETE_PROMPT)) {
      deletion.mutate();
    }
  };

  const authorActions = [
    { label: 'Delete comment', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
  ];
  const readerActions = [
    comment.user && {
      label: `Message ${comment.user.username}`,
      icon: 'chatbubble-ellipses-outline',
      onPress: () => startConversation(comment.userId),
    },
    {
      label: 'Report comment',
      icon: 'flag-outline',
      onPress: () => runSignedIn(() => setIsReporting(true)),
    },
  ].filter(Boolean);

  return (
    <>
      <ActionSheet
        title={comment.body}
        actions={comment.userId === currentUser?.id ? authorActions : readerActions}
        isVisible={isVisible}
        onClose={onClose}
      />
      <ReportDialog
        targetType="comment"
        targetId={comment.id}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

export default CommentMenu;
