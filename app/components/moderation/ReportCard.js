import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Age from '../ui/Age.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import Notice from '../ui/Notice.js';
import Text from '../ui/Text.js';
import MergePreview from './MergePreview.js';
import ReportTarget from './ReportTarget.js';
import { ACTION_DETAILS } from './moderationActions.js';
import { TARGET_TYPE_DETAILS } from './targetTypes.js';
import { useReportActions } from './useReportActions.js';

const MAX_ACTIONS_PER_ROW = 3;

function describeOrigin({ isAutomatic, reporter, targetType }) {
  if (isAutomatic) {
    return 'Same model, price and place on two marketplaces';
  }
  const reporterName = reporter?.username ?? 'A deleted account';
  return `${reporterName} reported this ${TARGET_TYPE_DETAILS[targetType].noun}`;
}

const ReportCard = ({ report, followUp }) => {
  const { tw } = useTheme();
  const { runAction, pendingAction } = useReportActions(report, followUp);
  const actions = report.actions.filter(
    (action) => action !== 'merge' || !report.mergePreview.refusal,
  );

  const renderAction = (action) => (
    <Button
      key={action}
      label={ACTION_DETAILS[action].label}
      variant={ACTION_DETAILS[action].variant}
      isCompact
      isLoading={pendingAction === action}
      isDisabled={pendingAction !== null}
      onPress={() => runAction(action)}
      style={tw.style('grow', actions.length > MAX_ACTIONS_PER_ROW && 'basis-2/5')}
    />
  );

  return (
    <Card testID="report">
      <View style={tw`flex-row items-start gap-3`}>
        <IconTile icon={TARGET_TYPE_DETAILS[report.targetType].icon} tone="warning" />
        <View style={tw`flex-1`}>
          <View style={tw`flex-row items-baseline gap-2`}>
            <Text role="heading" variant="label" style={tw`flex-1`}>
              {report.reason}
            </Text>
            <Age time={report.createdAt} />
          </View>
          <Text variant="caption" color="secondary">
            {describeOrigin(report)}
          </Text>
        </View>
      </View>
      {report.note !== '' && <Text variant="small">“{report.note}”</Text>}
      <ReportTarget report={report} />
      {report.hasTargetChanged && (
        <Notice
          tone="neutral"
          icon="time-outline"
          message={`When reported, it said: “${report.reportedText}”`}
        />
      )}
      {report.mergePreview && <MergePreview preview={report.mergePreview} />}
      <View style={tw`flex-row flex-wrap gap-2`}>{actions.map(renderAction)}</View>
    </Card>
  );
};

export default ReportCard;
