import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useDraftQueue } from './DraftQueueContext.js';

/**
 * Stores the values of `form` with `draft` as they change, so that they outlive a killed app.
 * Only saving or discarding removes them.
 */
export function useStoredForm(form, draft) {
  const queue = useDraftQueue();
  const { clientId } = draft;
  const { subscribe } = form;
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  // Discarding deletes the draft's files, including one that is being imported.
  const hasInput = form.formState.isDirty || isAddingPhotos || Boolean(draft.form);
  const isClosed = useRef(false);
  const isCameraOpen = useRef(false);

  const storeValues = async () => {
    if (!isClosed.current) {
      const values = { ...form.getValues() };
      await queue.storeForm(draft, { values, isCameraOpen: isCameraOpen.current });
    }
  };

  const discardValues = () => {
    if (!isClosed.current) {
      queue.discardForm(clientId);
    }
  };

  const handleChange = useEffectEvent(() => (hasInput || isCameraOpen.current) && storeValues());
  const handleInputToggle = useEffectEvent(() => (hasInput ? storeValues() : discardValues()));
  const handleUnmount = useEffectEvent(() => {
    if (!hasInput) {
      discardValues();
    }
    queue.prunePhotos(clientId);
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  );
  useEffect(() => {
    handleInputToggle();
  }, [hasInput]);
  useEffect(() => () => handleUnmount(), []);

  useDiscardGuard(hasInput, () => {
    discardValues();
    isClosed.current = true;
  });

  const runWithPicker = (addPhotos) => {
    setIsAddingPhotos(true);
    return addPhotos().finally(() => setIsAddingPhotos(false));
  };

  return {
    runWithPicker,

    /** Android often kills an app behind the camera. The next launch then looks for the photo. */
    async runWithCamera(takePhoto) {
      isCameraOpen.current = true;
      await storeValues();
      await takePhoto();
      isCameraOpen.current = false;
      await storeValues();
    },

    async saveDraft(editedDraft) {
      isClosed.current = true;
      await queue.saveDraft(editedDraft).catch((error) => {
        isClosed.current = false;
        throw error;
      });
    },
  };
}
