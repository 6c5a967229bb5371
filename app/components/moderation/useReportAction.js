import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import ReportDialog from './ReportDialog.js';
import { TARGET_TYPE_DETAILS } from './targetTypes.js';

/**
 * Returns an `ActionSheet` action, which is null for a guest, and the dialog element that it opens.
 * `dialogProps` name the target.
 */
export function useReportAction({ label, ...dialogProps }) {
  const user = useCurrentUser();
  // Null until the first use, so that a long list mounts no forms.
  const [isVisible, setIsVisible] = useState(null);

  const reportAction = user && {
    label: label ?? `Report ${TARGET_TYPE_DETAILS[dialogProps.targetType].noun}`,
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => setIsVisible(true),
  };
  const reportDialog = isVisible !== null && (
    <ReportDialog {...dialogProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
  );
  return { reportAction, reportDialog };
}
