import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { invalidateCatalog, revertRevision } from '../../service/models.js';
import { useOfferEdit } from '../revisions/useOfferEdit.js';
import Button from '../ui/Button.js';

const TEXT_BY_KIND = {
  edit: {
    title: 'Revert this edit?',
    message:
      'The earlier values come back, unless a later edit replaced them. The edit earns no points.',
    confirmLabel: 'Revert edit',
    successMessage: 'Edit reverted.',
  },
  merge: {
    title: 'Undo this merge?',
    message: 'The other model returns to the catalog with its sets.',
    confirmLabel: 'Undo merge',
    successMessage: 'Merge undone.',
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
  const offerEdit = useOfferEdit();
  const queryClient = useQueryClient();
  const { successMessage, ...prompt } = TEXT_BY_KIND[revision.kind];
  const mutation = useMutation({
    mutationFn: () => revertRevision(revision.id),
    onSuccess: async () => {
      await invalidateCatalog(queryClient);
      showToast(successMessage);
    },
    onError: (error) => offerEdit(error, revision) || showErrorToast(error),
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
