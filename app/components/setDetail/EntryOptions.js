import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import EntryMenu from '../finds/EntryMenu.js';
import { useReportAction } from '../moderation/useReportAction.js';
import { usePersonActions } from '../people/usePersonActions.js';

/** The menu of a collector's entry in History, with Block and Report for another person's. */
const EntryOptions = ({ set, row: { event, title } }) => {
  const isOwnEntry = event.userId === useCurrentUser()?.id;
  const personActions = usePersonActions(event.user);
  const { reportAction, reportDialog } = useReportAction({
    targetType: 'entry',
    targetId: event.id,
  });
  const otherActions = [...personActions, !isOwnEntry && reportAction].filter(Boolean);

  return (
    <>
      <EntryMenu set={set} event={event} title={title} otherActions={otherActions} />
      {reportDialog}
    </>
  );
};

export default EntryOptions;
