import { useMutation, useQuery } from '@tanstack/react-query';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { PASSKEYS_QUERY, deletePasskey } from '../../service/passkeys.js';
import EmptyState from '../ui/EmptyState.js';
import QueryFallback from '../ui/QueryFallback.js';
import Section from '../ui/Section.js';
import PasskeyRow from './PasskeyRow.js';

const REMOVE_PROMPT = {
  icon: 'finger-print',
  title: 'Remove this passkey?',
  message: 'It will no longer sign you in. Your password still works.',
  confirmLabel: 'Remove',
};

const PasskeyList = ({ emptyTitle, emptyHint }) => {
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const query = useQuery(PASSKEYS_QUERY);
  const removeMutation = useMutation({
    mutationFn: deletePasskey,
    onError: showErrorToast,
    onSettled: () => query.refetch(),
  });

  const handleRemove = async (passkey) => {
    if (await confirm(REMOVE_PROMPT)) {
      removeMutation.mutate(passkey.id);
    }
  };

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.items.length === 0) {
    return <EmptyState icon="finger-print" title={emptyTitle} hint={emptyHint} />;
  }
  return (
    <Section title="Your passkeys">
      {query.data.items.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} onRemove={handleRemove} />
      ))}
    </Section>
  );
};

export default PasskeyList;
