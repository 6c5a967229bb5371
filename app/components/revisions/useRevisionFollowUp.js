import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorToast } from '../../context/ToastContext.js';
import { getRemnantsOptions } from '../../service/models.js';
import RemnantsSheet from './RemnantsSheet.js';
import { useOfferEdit } from './useOfferEdit.js';

/**
 * What follows a moderator's action on a revision. Render `sheet` in the screen. After a hide,
 * `showRemnants(revision)` resolves to false when nothing is left, and so nothing was shown.
 */
export function useRevisionFollowUp() {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const offerEdit = useOfferEdit();
  const [sheetProps, setSheetProps] = useState({ remnants: [], isVisible: false });

  const showRemnants = async ({ id, modelId }) => {
    try {
      const { items } = await queryClient.fetchQuery(getRemnantsOptions(modelId));
      const remnants = items.filter(({ revisionId }) => revisionId === id);
      setSheetProps({ modelId, remnants, isVisible: remnants.length > 0 });
      return remnants.length > 0;
    } catch (error) {
      showErrorToast(error);
      return true;
    }
  };

  const closeSheet = () => setSheetProps((props) => ({ ...props, isVisible: false }));

  return { showRemnants, offerEdit, sheet: <RemnantsSheet {...sheetProps} onClose={closeSheet} /> };
}
