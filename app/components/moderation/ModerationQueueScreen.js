import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { MODERATION_QUEUE_OPTIONS } from '../../service/reports.js';
import { useRevisionFollowUp } from '../revisions/useRevisionFollowUp.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import ReportCard from './ReportCard.js';

const ModerationQueueScreen = () => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const query = usePagedQuery(MODERATION_QUEUE_OPTIONS);
  const followUp = useRevisionFollowUp();

  return (
    <Screen
      title="Moderation Queue"
      isGrouped
      actions={
        <Button
          label="Log"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ModerationLog')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <ReportCard report={item} followUp={followUp} />}
        contentContainerStyle={tw`gap-3 px-3`}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nothing to review"
            hint="Reports from collectors and likely duplicates will show up here."
          />
        }
      />
      {followUp.sheet}
    </Screen>
  );
};

export default ModerationQueueScreen;
