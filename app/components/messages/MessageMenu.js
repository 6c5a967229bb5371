import { useState } from 'react';
import ReportDialog from '../moderation/ReportDialog.js';
import ActionSheet from '../ui/ActionSheet.js';

const MessageMenu = ({ message, isVisible, onClose }) => {
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <ActionSheet
        title={message.body}
        actions={[
          { label: 'Report message', icon: 'flag-outline', onPress: () => setIsReporting(true) },
        ]}
        isVisible={isVisible}
        onClose={onClose}
      />
      <ReportDialog
        targetType="message"
        targetId={message.id}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

export default MessageMenu;
