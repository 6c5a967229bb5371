import ActionSheet from '../ui/ActionSheet.js';
import { useReportAction } from './useReportAction.js';

/** An `ActionSheet` of `otherActions`, followed by one that reports the target. */
const ReportMenu = ({ targetType, targetId, otherActions = [], ...sheetProps }) => {
  const { reportAction, reportDialog } = useReportAction({ targetType, targetId });

  return (
    <>
      <ActionSheet actions={[...otherActions, reportAction].filter(Boolean)} {...sheetProps} />
      {reportDialog}
    </>
  );
};

export default ReportMenu;
