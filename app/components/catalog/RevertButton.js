import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { revertRevision } from '../../service/models.js';
import Button from '../ui/Button.js';
import { invalidateCatalog } from './catalogCache.js';

const TEXT_BY_KIND = {
  edit: {
    title: 'Revert this edit?',
    message:
      'The earlier values come back, unless a later edit replaced them. The edit earns no points.',
    confirmLabel: 'Revert edit',
    successMessage: 'Edit reverted.',
  },
  create: {
    title: 'Remove this model?',
    message: "It leaves the catalog, and its sets lose their link. This can't be undone.",
    confirmLabel: 'Remove model',
    successMessage: 'Model removed.',
  },
};

const RevertButton = ({ revision }) => {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const { successMessage, ...prompt } = TEXT_BY_KIND[revision.kind];
  const mutation = useMutation({
    mutationFn: () => revertRevision(revision.id),
    onSuccess: async () => {
      await invalidateCatalog(queryClient);
      showToast(successMessage);
    },
    onError: showErrorToast,
  });

  const handlePress = async () => {
    if (await confirm({ ...prompt, icon: 'arrow-undo-outline' })) {
      mutation.mutate();
    }
  };

  return (
    <Button
      label="Revert"
      variant="text"
      isCompact
      isLoading={mutation.isPending}
      onPress={handlePress}
    />
  );
};

export default RevertButton;
