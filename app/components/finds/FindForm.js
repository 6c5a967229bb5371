import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { selectHomeCountry } from '../../store/filtersSlice.js';
import FormScreen from '../ui/FormScreen.js';
import Notice from '../ui/Notice.js';
import FindFields from './FindFields.js';
import { STORAGE_FAILURE_MESSAGE, describeDraft } from './draftText.js';
import { createFindFormSchema } from './findFormSchema.js';
import { applyValuesToDraft, convertDraftToValues } from './findFormValues.js';
import { useFormErrors } from './useFormErrors.js';
import { usePhotoPicker } from './usePhotoPicker.js';
import { useStoredForm } from './useStoredForm.js';

const OFFLINE_MESSAGE = "You're offline. This will be saved on your phone and uploaded later.";
const DELETE_PURCHASE_PROMPT = {
  icon: 'bag-remove-outline',
  title: 'Delete the purchase too?',
  message:
    'A spotted set is not in your collection. Keep the purchase, and its date, price and private ' +
    'details return if you switch back to Bought.',
  cancelLabel: 'Keep it',
  confirmLabel: 'Delete it',
};

/** Edits `draft`. Saving always stores the draft first, and the queue uploads it. */
const FindForm = ({ draft, onSaved }) => {
  const navigation = useNavigation();
  const { crashReports, haptics } = useDevice();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const homeCountry = useSelector(selectHomeCountry);
  const form = useForm({
    defaultValues: draft.form?.values ?? convertDraftToValues(draft, homeCountry),
    resolver: (values, ...rest) =>
      joiResolver(createFindFormSchema(draft, values), VALIDATION_OPTIONS)(values, ...rest),
  });
  const storedForm = useStoredForm(form, draft);
  const photoPicker = usePhotoPicker(form, draft.clientId, storedForm);
  const pendingFixRef = useRef(null);
  const [isSaving, setIsSaving] = useState(false);
  const { formTitle, submitLabel } = describeDraft(draft);

  useFormErrors(form, draft.form ? null : draft.refusal);

  const saveValues = async (values) => {
    const editedDraft = applyValuesToDraft(draft, values);
    if (draft.original?.kind === 'bought' && editedDraft.fields.kind === 'spotted') {
      editedDraft.fields.deletePurchase = await confirm(DELETE_PURCHASE_PROMPT);
    }
    try {
      await storedForm.saveDraft(editedDraft);
    } catch (error) {
      crashReports.recordError(error);
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      return;
    }
    haptics.triggerImpact();
    onSaved(editedDraft);
  };

  const handleSubmit = async () => {
    setIsSaving(true);
    if (form.getValues('placeMode') === 'gps' && (await form.trigger())) {
      await pendingFixRef.current;
    }
    // The user may have discarded the form while it waited for GPS.
    if (navigation.isFocused()) {
      await form.handleSubmit(saveValues)();
    }
    setIsSaving(false);
  };

  return (
    <FormScreen
      title={formTitle}
      subtitle={draft.set?.title ?? 'A photo and a place are enough'}
      submitLabel={submitLabel}
      onSubmit={handleSubmit}
      isSubmitting={isSaving}
      isSubmitDisabled={photoPicker.importingCount > 0}
      error={form.formState.errors.root?.message}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />
      )}
      <FormProvider {...form}>
        <FindFields
          draft={draft}
          photoPicker={photoPicker}
          pendingFixRef={pendingFixRef}
          isSaving={isSaving}
        />
      </FormProvider>
    </FormScreen>
  );
};

export default FindForm;
