import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import { useDraftQueue } from './DraftQueueContext.js';

const PICKER_FAILURE = { tone: 'danger', message: "We couldn't get that photo. Please try again." };
const LIMIT_NOTICE = { tone: 'warning', message: `You can add up to ${MAX_PHOTO_COUNT} photos.` };

const CAMERA_NOTICES = {
  denied: {
    tone: 'warning',
    message: 'Camera access is off. Allow it in Settings, or choose photos from your library.',
    hasSettingsLink: true,
  },
  unavailable: {
    tone: 'warning',
    message: 'No camera is available. Choose photos from your library instead.',
  },
  failed: PICKER_FAILURE,
};
const LIBRARY_NOTICES = {
  denied: {
    tone: 'warning',
    message: 'Photo access is off. Allow it in Settings, or save without photos.',
    hasSettingsLink: true,
  },
  unavailable: PICKER_FAILURE,
  failed: PICKER_FAILURE,
};

function describeFailures(failureMessages, pickedCount) {
  const summary = pickedCount > 1 ? `Skipped ${failureMessages.length} of ${pickedCount}. ` : '';
  return { tone: 'danger', message: summary + failureMessages[0] };
}

/** Adds photos from the camera or the library to the `photos` value of `form`. */
export function usePhotoPicker(form, clientId, { runWithPicker, runWithCamera }) {
  const device = useDevice();
  const queue = useDraftQueue();
  const [importingCount, setImportingCount] = useState(0);
  const [notice, setNotice] = useState(null);

  const onPhoto = (photo) => {
    const photos = [...form.getValues('photos'), photo].slice(0, MAX_PHOTO_COUNT);
    form.setValue('photos', photos, { shouldDirty: true });
    setImportingCount((count) => count - 1);
  };

  const importPhotos = async (uris, limit) => {
    setImportingCount(Math.min(uris.length, limit));
    try {
      const failureMessages = await queue.importPhotos({ clientId, uris, limit, onPhoto });
      if (failureMessages.length > 0) {
        setNotice(describeFailures(failureMessages, uris.length));
      } else if (uris.length > limit) {
        setNotice(LIMIT_NOTICE);
      }
    } catch (error) {
      device.crashReports.recordError(error);
      setNotice(PICKER_FAILURE);
    } finally {
      setImportingCount(0);
    }
  };

  const pickPhotos = async (openPicker, noticesByStatus) => {
    setNotice(null);
    const limit = MAX_PHOTO_COUNT - form.getValues('photos').length;
    const { status, uris } = await openPicker({ limit });
    if (status === 'picked') {
      await importPhotos(uris, limit);
    } else {
      setNotice(noticesByStatus[status] ?? null);
    }
  };

  const openCamera = () => pickPhotos(() => device.photos.takeWithCamera(), CAMERA_NOTICES);
  const openLibrary = () =>
    pickPhotos((options) => device.photos.pickFromLibrary(options), LIBRARY_NOTICES);

  return {
    importingCount,
    notice,
    takePhoto: () => runWithPicker(() => runWithCamera(openCamera)),
    choosePhotos: () => runWithPicker(openLibrary),
  };
}
