import { useState } from 'react';
import { View } from 'react-native';
import { useConfig } from '../../context/ConfigContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getEarlierEventsOptions } from '../../service/sets.js';
import { buildTimelineRows } from '../../utils/timeline.js';
import TimelineRow from '../sets/TimelineRow.js';
import Button from '../ui/Button.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import EntryOptions from './EntryOptions.js';

const COLLAPSED_ROW_COUNT = 6;

/** The history of `set`: the events of its detail reply, then earlier pages on request. */
const SetTimeline = ({ set }) => {
  const config = useConfig();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasEarlierPages = Boolean(set.eventsNextPage);
  const earlierEvents = usePagedQuery({
    ...getEarlierEventsOptions(set),
    enabled: isExpanded && hasEarlierPages,
  });

  const rows = buildTimelineRows(
    [...set.events, ...earlierEvents.items],
    set,
    config?.marketplaces,
  );
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hasMoreRows = isExpanded
    ? earlierEvents.hasNextPage
    : hasEarlierPages || rows.length > COLLAPSED_ROW_COUNT;
  const isPageUnavailable = earlierEvents.fetchStatus !== 'idle' || earlierEvents.isError;

  return (
    <>
      <View>
        {visibleRows.map((row, index) => (
          <TimelineRow
            key={row.id}
            row={row}
            isLast={index === visibleRows.length - 1}
            menu={row.event.entryType && <EntryOptions set={set} row={row} />}
          />
        ))}
      </View>
      {isPageUnavailable && (
        <InlineQueryFallback
          query={earlierEvents}
          onRetry={
            earlierEvents.isFetchNextPageError ? earlierEvents.loadMore : earlierEvents.refetch
          }
        />
      )}
      {hasMoreRows && !isPageUnavailable && (
        <Button
          label="Show earlier history"
          variant="soft"
          isCompact
          onPress={isExpanded ? earlierEvents.loadMore : () => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default SetTimeline;
