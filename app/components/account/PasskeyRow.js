import { formatDate } from '../../utils/dates.js';
import IconButton from '../ui/IconButton.js';
import MenuRow from '../ui/MenuRow.js';

const PasskeyRow = ({ passkey, onRemove }) => {
  const addedOn = formatDate(passkey.createdAt);
  const usage = passkey.lastUsedAt ? `Last used ${formatDate(passkey.lastUsedAt)}` : 'Not used yet';

  return (
    <MenuRow
      icon="finger-print"
      tone="success"
      label={passkey.isSynced ? 'Synced passkey' : 'Passkey on one device'}
      description={`Added ${addedOn}\n${usage}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove the passkey added ${addedOn}`}
          color="danger"
          onPress={() => onRemove(passkey)}
        />
      }
    />
  );
};

export default PasskeyRow;
