import { useState } from 'react';
import { useOpenFindForm } from '../finds/useOpenFindForm.js';
import { useReportAction } from '../moderation/useReportAction.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';

const SetMenu = ({ set }) => {
  const openForm = useOpenFindForm(set);
  const [isOpen, setIsOpen] = useState(false);
  const { reportAction, reportDialog } = useReportAction({
    targetType: 'set',
    targetId: set.id,
    label: 'Report this set',
    duplicateSearchText: set.modelNumber ?? set.brand ?? '',
  });
  const sightingAction = set.source === 'marketplace' && {
    label: 'Log sighting',
    icon: 'eye-outline',
    onPress: () => openForm('sighting'),
  };
  const actions = [sightingAction, reportAction].filter(Boolean);

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="floating"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={set.title}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
      {reportDialog}
    </>
  );
};

export default SetMenu;
