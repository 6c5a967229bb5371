import { useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { deleteSavedSearch, updateSavedSearch } from '../../service/savedSearches.js';
import { useFiltersSheet } from '../filters/useFiltersSheet.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import SearchNameDialog from './SearchNameDialog.js';
import { useSavedSearchMutation } from './useSavedSearches.js';

const SavedSearchMenu = ({ search }) => {
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { openFilters } = useFiltersSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const filtersMutation = useSavedSearchMutation((filters) =>
    updateSavedSearch(search.id, { filters }),
  );
  const deleteMutation = useSavedSearchMutation(deleteSavedSearch, {
    onError: showErrorToast,
  });

  const handleEditFilters = () =>
    openFilters({
      filters: search.filters,
      title: 'Edit search',
      submitLabel: 'Save changes',
      onSubmit: filtersMutation.mutateAsync,
    });

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: 'Delete this search?',
      message: `You won't get any more alerts for “${search.name}”.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteMutation.mutate(search.id);
    }
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${search.name}`}
        color="secondary"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={search.name}
        actions={[
          { label: 'Edit filters', icon: 'options-outline', onPress: handleEditFilters },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          {
            label: 'Delete search',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      {isRenaming && (
        <SearchNameDialog
          isVisible
          title="Rename search"
          defaultValues={{ name: search.name, alertsOn: search.alertsOn }}
          onSave={(values) => updateSavedSearch(search.id, values)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
};

export default SavedSearchMenu;
