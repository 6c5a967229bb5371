import { useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import {
  deleteSavedSearch,
  updateSavedSearch,
  useSavedSearchMutation,
} from '../../service/savedSearches.js';
import SearchAlsoOn from '../sets/SearchAlsoOn.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';
import Sheet from '../ui/Sheet.js';
import SearchNameDialog from './SearchNameDialog.js';

const SavedSearchMenu = ({ search }) => {
  const { tw } = useTheme();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { openFilters } = useFiltersSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isSiteListOpen, setIsSiteListOpen] = useState(false);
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
            label: 'Search also on…',
            icon: 'open-outline',
            onPress: () => setIsSiteListOpen(true),
          },
          {
            label: 'Delete search',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
      <Sheet
        title={search.name}
        isVisible={isSiteListOpen}
        onClose={() => setIsSiteListOpen(false)}
      >
        <SearchAlsoOn
          filters={{
            query: search.filters.modelName,
            town: search.filters.locality,
            ...search.filters,
          }}
          style={tw`mx-5 mb-4`}
        />
      </Sheet>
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
