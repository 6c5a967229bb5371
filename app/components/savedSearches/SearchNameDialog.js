import {
  MAX_SEARCH_NAME_LENGTH,
  savedSearchChangesSchema,
} from '@scanline-scout/common/schemas/savedSearches.js';
import { useController } from 'react-hook-form';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { useSavedSearchMutation } from '../../service/savedSearches.js';
import { applyServerError } from '../../utils/forms.js';
import { useEnablePush } from '../notifications/usePushStatus.js';
import Dialog from '../ui/Dialog.js';
import FormField from '../ui/FormField.js';
import Notice from '../ui/Notice.js';
import SwitchRow from '../ui/SwitchRow.js';

/** Asks for a search's name and alert setting, and passes `{name, alertsOn}` to `onSave`. */
const SearchNameDialog = ({ title, message, defaultValues, onSave, isVisible, onClose }) => {
  const form = useJoiForm(savedSearchChangesSchema, { defaultValues });
  const { field: alertsField } = useController({ control: form.control, name: 'alertsOn' });
  const saveMutation = useSavedSearchMutation(onSave);
  const enablePush = useEnablePush();

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await saveMutation.mutateAsync(values);
    } catch (error) {
      applyServerError(form, error);
      return;
    }
    onClose();
    if (values.alertsOn) {
      await enablePush();
    }
  });

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="bookmark-outline"
      title={title}
      message={message}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', isLoading: saveMutation.isPending, onPress: handleSubmit },
      ]}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. PVMs near me"
        maxLength={MAX_SEARCH_NAME_LENGTH}
        returnKeyType="done"
      />
      <SwitchRow
        label="Alert me"
        description="At most one alert every 6 hours"
        isOn={alertsField.value}
        onToggle={alertsField.onChange}
      />
      <Notice message={form.formState.errors.root?.message} />
    </Dialog>
  );
};

export default SearchNameDialog;
