import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { fetchOpenReports } from '../../service/reports.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import ReportCard from './ReportCard.js';

function renderReport({ item }) {
  return <ReportCard report={item} />;
}

const ModerationQueueScreen = () => {
  const { tw } = useTheme();
  const query = usePagedQuery({
    queryKey: ['me', 'moderationQueue'],
    fetchPage: fetchOpenReports,
    staleTime: 0,
  });

  return (
    <Screen title="Moderation Queue" isGrouped>
      <PagedList
        query={query}
        renderItem={renderReport}
        contentContainerStyle={tw`gap-3 px-3`}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nothing to review"
            hint="Reports from collectors and likely duplicates will show up here."
          />
        }
      />
    </Screen>
  );
};

export default ModerationQueueScreen;
