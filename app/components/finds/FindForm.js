import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import FormScreen from '../ui/FormScreen.js';
import Notice from '../ui/Notice.js';
import { useDraftQueue } from './DraftQueueContext.js';
import FindFields from './FindFields.js';
import UploadView from './UploadView.js';
import { describeDraft } from './draftText.js';
import { createFindFormSchema } from './findFormSchema.js';
import { applyValuesToDraft, convertDraftToValues } from './findFormValues.js';
import { usePhotoPicker } from './usePhotoPicker.js';
import { usePositionFix } from './usePositionFix.js';
import { useRefusalErrors } from './useRefusalErrors.js';

const STORAGE_FAILURE_MESSAGE =
  "We couldn't save this. Free some space on your phone and try again.";
const OFFLINE_MESSAGE = "You're offline. This will be saved on your phone and uploaded later.";

/** Edits `draft`. Saving always stores the draft first, and the queue uploads it. */
const FindForm = ({ draft, homeCountry }) => {
  const navigation = useNavigation();
  const { crashReports, haptics } = useDevice();
  const queue = useDraftQueue();
  const isOnline = useIsOnline();
  const schema = useMemo(() => createFindFormSchema(draft), [draft]);
  const form = useJoiForm(schema, { defaultValues: convertDraftToValues(draft, homeCountry) });
  const photoPicker = usePhotoPicker(form, draft.clientId);
  const positionFix = usePositionFix(form, {
    isAutomatic: draft.type === 'find' && !draft.fields.location,
  });
  const [phase, setPhase] = useState('editing');
  const [refusal, setRefusal] = useState(draft.refusal);
  const isUploading = phase === 'uploading';
  const { isDirty, errors } = form.formState;
  const { formTitle, submitLabel } = describeDraft(draft);

  useDiscardGuard(isDirty && !isUploading);
  useRefusalErrors(form, refusal);

  useEffect(() => {
    if (!isUploading) {
      return queue.pauseDraft(draft.clientId);
    }
  }, [draft.clientId, isUploading, queue]);

  useEffect(() => {
    return () => {
      queue.prunePhotos(draft.clientId);
    };
  }, [draft.clientId, queue]);

  const saveValues = async (values) => {
    try {
      await queue.saveDraft(applyValuesToDraft(draft, values));
    } catch (error) {
      crashReports.recordError(error);
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      setPhase('editing');
      return;
    }
    haptics.triggerImpact();
    setPhase('uploading');
  };

  const handleSubmit = async () => {
    setPhase('saving');
    if (await form.trigger()) {
      await positionFix.waitForPosition();
    }
    // The user may have discarded the form while it waited for GPS.
    if (navigation.isFocused()) {
      await form.handleSubmit(saveValues, () => setPhase('editing'))();
    } else {
      setPhase('editing');
    }
  };

  const handleRefused = (newRefusal) => {
    form.reset(form.getValues(), { keepIsSubmitted: true });
    setRefusal(newRefusal);
    setPhase('editing');
  };

  if (isUploading) {
    return <UploadView draft={draft} onRefused={handleRefused} />;
  }
  return (
    <FormScreen
      title={formTitle}
      subtitle={draft.set?.title ?? 'A place and a few words are enough'}
      submitLabel={submitLabel}
      onSubmit={handleSubmit}
      isSubmitting={phase === 'saving'}
      isSubmitDisabled={photoPicker.importingCount > 0}
      error={errors.root?.message}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />
      )}
      <FormProvider {...form}>
        <FindFields draft={draft} photoPicker={photoPicker} positionFix={positionFix} />
      </FormProvider>
    </FormScreen>
  );
};

export default FindForm;
