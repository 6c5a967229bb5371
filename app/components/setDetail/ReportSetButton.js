import { useState } from 'react';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import ReportDialog from '../moderation/ReportDialog.js';
import Button from '../ui/Button.js';

const ReportSetButton = ({ set }) => {
  const runSignedIn = useSignInGate();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <Button
        label="Report this set"
        icon="flag-outline"
        variant="dangerSoft"
        isCompact
        onPress={() => runSignedIn(() => setIsReporting(true))}
      />
      <ReportDialog
        targetType="set"
        targetId={set.id}
        duplicateSearchText={set.modelNumber ?? set.brand ?? ''}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};

export default ReportSetButton;
