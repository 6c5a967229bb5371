import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useErrorToast } from '../../context/ToastContext.js';
import { saveCollectionItem } from '../../service/collection.js';
import { invalidateFinds, updateFind } from '../../service/finds.js';
import { cacheSet } from '../../service/sets.js';
import PrivacySwitch from './PrivacySwitch.js';

/** Not a draft, so that it never says "Only me" while the server still shows the set. */
const SetPrivacySwitch = ({ set, onOpenForm }) => {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const isOwnFind = set.ownFind?.kind === 'bought';
  const saveChanges = isOwnFind ? updateFind : saveCollectionItem;
  const mutation = useMutation({
    mutationFn: (isPrivate) =>
      saveChanges(set.id, { isPrivate, expected: { isPrivate: !isPrivate } }),
    onSuccess: (savedSet) => {
      cacheSet(queryClient, savedSet);
      invalidateFinds(queryClient);
    },
    onError: showErrorToast,
  });

  // Publishing goes through the form, where the owner sees the place, photos and notes first.
  const handleToggle = (isPrivate) =>
    isOwnFind && !isPrivate
      ? onOpenForm('edit', { fields: { isPrivate } })
      : mutation.mutate(isPrivate);

  return (
    <PrivacySwitch
      isPrivate={(isOwnFind ? set.ownFind : set.collectionItem).isPrivate}
      isOwnFind={isOwnFind}
      isDisabled={mutation.isPending}
      onToggle={handleToggle}
    />
  );
};

export default SetPrivacySwitch;
