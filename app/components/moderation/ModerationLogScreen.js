import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { MODERATION_LOG_OPTIONS } from '../../service/reports.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import LogCard from './LogCard.js';

function renderLogItem({ item }) {
  return <LogCard item={item} />;
}

const ModerationLogScreen = () => {
  const { tw } = useTheme();
  const query = usePagedQuery(MODERATION_LOG_OPTIONS);

  return (
    <Screen title="Moderation Log" isGrouped>
      <PagedList
        query={query}
        renderItem={renderLogItem}
        contentContainerStyle={tw`gap-3 px-3`}
        empty={
          <EmptyState
            icon="time-outline"
            title="No actions yet"
            hint="What moderators do shows up here, where a hide, ban or merge can be undone."
          />
        }
      />
    </Screen>
  );
};

export default ModerationLogScreen;
