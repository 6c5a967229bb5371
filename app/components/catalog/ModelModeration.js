import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { getRemnantsOptions, invalidateCatalog, mergeModels } from '../../service/models.js';
import { formatModelName } from '../../utils/modelText.js';
import RemnantsSheet from '../revisions/RemnantsSheet.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import ModelPicker from './ModelPicker.js';

/** A moderator's tools for `model`: striking what is left of hidden edits, and merging. */
const ModelModeration = ({ model }) => {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const [openSheet, setOpenSheet] = useState(null);
  const pickedModel = useRef(null);
  const remnants = useQuery(getRemnantsOptions(model.id)).data?.items ?? [];

  const merge = useMutation({
    mutationFn: (survivor) => mergeModels(model.id, survivor.id),
    onSuccess: async (_data, survivor) => {
      await invalidateCatalog(queryClient);
      showToast(`Merged into ${formatModelName(survivor)}.`);
    },
    onError: showErrorToast,
  });

  // Runs once the picker has closed, because iOS shows one modal at a time.
  const confirmMerge = async () => {
    const survivor = pickedModel.current;
    pickedModel.current = null;
    if (!survivor) {
      return;
    }
    const isConfirmed = await confirm({
      tone: 'accent',
      icon: 'git-merge-outline',
      title: `Merge into ${formatModelName(survivor)}?`,
      message: `${formatModelName(model)} leaves the catalog. Its sets, its alerts and its number go to ${survivor.modelNumber}.`,
      confirmLabel: 'Merge models',
    });
    if (isConfirmed) {
      merge.mutate(survivor);
    }
  };

  return (
    <>
      {remnants.length > 0 && (
        <Notice
          tone="warning"
          message="Part of a hidden edit still shows."
          actionLabel="Review"
          onAction={() => setOpenSheet('remnants')}
        />
      )}
      <Button
        label="Merge into another model"
        icon="git-merge-outline"
        variant="soft"
        isCompact
        isLoading={merge.isPending}
        onPress={() => setOpenSheet('picker')}
      />
      <RemnantsSheet
        modelId={model.id}
        remnants={remnants}
        isVisible={openSheet === 'remnants'}
        onClose={() => setOpenSheet(null)}
      />
      <ModelPicker
        title="Choose the model to keep"
        isVisible={openSheet === 'picker'}
        initialText={`${model.brand} `}
        excludedModelId={model.id}
        onSelect={(survivor) => (pickedModel.current = survivor)}
        onClose={() => setOpenSheet(null)}
        onClosed={confirmMerge}
      />
    </>
  );
};

export default ModelModeration;
