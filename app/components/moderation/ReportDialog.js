import { MAX_REPORT_TEXT_LENGTH } from '@scanline-scout/common/schemas/reports.js';
import { useController } from 'react-hook-form';
import { useToast } from '../../context/ToastContext.js';
import Dialog from '../ui/Dialog.js';
import FieldFrame from '../ui/FieldFrame.js';
import FormField from '../ui/FormField.js';
import Notice from '../ui/Notice.js';
import RadioChips from '../ui/RadioChips.js';
import DuplicateSetField from './DuplicateSetField.js';
import { DUPLICATE_REASON, TARGET_TYPE_DETAILS } from './targetTypes.js';
import { useReportForm } from './useReportForm.js';

const MESSAGE_PRIVACY_NOTE = 'Moderators will see this message, but not the rest of your chat.';

/**
 * Reports a target as the signed-in user. Closing the dialog keeps what was entered. For a set,
 * `duplicateSearchText` prefills the search for the set that it duplicates.
 */
const ReportDialog = ({ targetType, targetId, duplicateSearchText, isVisible, onClose }) => {
  const showToast = useToast();
  const { form, submitReport } = useReportForm({
    targetType,
    targetId,
    onSent: () => {
      onClose();
      showToast('Thanks. A moderator will take a look.');
    },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { field: duplicateOf } = useController({ control: form.control, name: 'duplicateOf' });
  const { errors, isSubmitting } = form.formState;
  const { noun, reasons } = TARGET_TYPE_DETAILS[targetType];

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="flag-outline"
      tone="danger"
      title={`Report this ${noun}`}
      message={targetType === 'message' ? MESSAGE_PRIVACY_NOTE : undefined}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Send report', isLoading: isSubmitting, onPress: submitReport },
      ]}
    >
      <FieldFrame label="Reason" error={errors.reason?.message}>
        <RadioChips
          label="Reason"
          options={reasons}
          value={reason.value}
          onChange={reason.onChange}
        />
      </FieldFrame>
      {reason.value === DUPLICATE_REASON && (
        <DuplicateSetField
          value={duplicateOf.value}
          onChange={duplicateOf.onChange}
          error={errors.duplicateOf?.message}
          excludedSetId={targetId}
          initialSearchText={duplicateSearchText}
        />
      )}
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What should a moderator know?"
        multiline
        maxLength={MAX_REPORT_TEXT_LENGTH}
      />
      <Notice message={errors.root?.message} />
    </Dialog>
  );
};

export default ReportDialog;
