import { useState } from 'react';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import ActionSheet from '../ui/ActionSheet.js';
import ReportDialog from './ReportDialog.js';
import { TARGET_TYPE_DETAILS } from './targetTypes.js';

/** An `ActionSheet` of `otherActions`, followed by one that reports the target. */
const ReportMenu = ({ targetType, targetId, otherActions = [], ...sheetProps }) => {
  const runSignedIn = useSignInGate();
  const [isReporting, setIsReporting] = useState(false);

  const reportAction = {
    label: `Report ${TARGET_TYPE_DETAILS[targetType].noun}`,
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => runSignedIn(() => setIsReporting(true)),
  };

  return (
    <>
      <ActionSheet actions={[...otherActions, reportAction]} {...sheetProps} />
      <ReportDialog
        targetType={targetType}
        targetId={targetId}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

export default ReportMenu;
