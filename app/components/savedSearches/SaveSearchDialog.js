import { MAX_SEARCH_NAME_LENGTH } from '@scanline-scout/common/schemas/savedSearches.js';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext.js';
import { createSavedSearch } from '../../service/savedSearches.js';
import { createRandomId } from '../../utils/randomId.js';
import SearchNameDialog from './SearchNameDialog.js';
import { useFilterSummary } from './useFilterSummary.js';

const SaveSearchDialog = ({ filters, isVisible, onClose }) => {
  const showToast = useToast();
  const [clientId] = useState(createRandomId);
  const summary = useFilterSummary(filters);

  const handleSave = async (values) => {
    await createSavedSearch({ ...values, clientId, filters });
    showToast('Search saved. Find it in your profile.');
  };

  return (
    <SearchNameDialog
      title="Save search"
      message={summary}
      defaultValues={{
        name: (filters.query ?? filters.modelName)?.slice(0, MAX_SEARCH_NAME_LENGTH) ?? '',
        alertsOn: true,
      }}
      onSave={handleSave}
      isVisible={isVisible}
      onClose={onClose}
    />
  );
};

export default SaveSearchDialog;
