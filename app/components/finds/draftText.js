import { KIND_CHOICES } from './choices.js';

export const STORAGE_FAILURE_MESSAGE =
  "We couldn't save this. Free some space on your phone and try again.";

const TEXT_BY_TYPE = {
  find: { formTitle: 'Log Find', submitLabel: 'Save find', uploadedMessage: 'Find logged.' },
  edit: {
    formTitle: 'Edit find',
    submitLabel: 'Save changes',
    uploadedMessage: 'Changes saved.',
    category: 'Changes',
  },
  sighting: {
    formTitle: 'Log sighting',
    submitLabel: 'Save sighting',
    uploadedMessage: 'Sighting logged.',
    category: 'Sighting',
  },
  acquisition: {
    formTitle: 'Add to collection',
    submitLabel: 'Save to collection',
    uploadedMessage: 'Added to your collection.',
    category: 'For your collection',
  },
};

function getTypeText({ type, set, entry }) {
  const editedType = type === 'acquisition' && set.isInCollection ? 'purchase' : entry?.type;
  return editedType
    ? { ...TEXT_BY_TYPE.edit, formTitle: `Edit ${editedType}` }
    : TEXT_BY_TYPE[type];
}

/**
 * Returns `{name, category, date, photos, formTitle, submitLabel, uploadedMessage}` for `draft`,
 * or for its unfinished form if it has one.
 */
export function describeDraft(draft) {
  const { set, fields, form } = draft;
  const { title, model, kind, date, photos } = form?.values ?? { ...draft, ...fields };
  return {
    name: title || set?.title || model?.name || 'Untitled find',
    category: KIND_CHOICES.get(kind)?.label,
    date,
    photos,
    ...getTypeText(draft),
  };
}

/** Returns `{label, fraction}`. The steps are one per new photo, then the entry itself. */
export function getUploadProgress({ photos }) {
  const newPhotos = photos.filter((photo) => photo.fileName);
  const uploadedCount = newPhotos.filter((photo) => photo.key).length;
  const hasPhotosLeft = uploadedCount < newPhotos.length;
  return {
    label: hasPhotosLeft ? `Uploading photo ${uploadedCount + 1} of ${newPhotos.length}` : 'Saving',
    fraction: (uploadedCount + 0.5) / (newPhotos.length + 1),
  };
}

/** Returns `{label, icon, tone}` for an item of the draft queue's snapshot. */
export function describeUploadStatus({ draft, status }) {
  const descriptions = {
    uploading: {
      label: getUploadProgress(draft).label,
      icon: 'cloud-upload-outline',
      tone: 'accent',
    },
    unfinished: { label: 'Not saved yet', icon: 'create-outline', tone: 'warning' },
    waiting: { label: 'Waiting to upload', icon: 'time-outline', tone: 'accent' },
    offline: { label: 'Waiting for a connection', icon: 'cloud-offline-outline', tone: 'accent' },
    retrying: { label: 'Will try again soon', icon: 'refresh', tone: 'warning' },
    refused: { label: 'Needs your attention', icon: 'alert-circle-outline', tone: 'danger' },
  };
  return descriptions[status];
}
