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
const PURCHASE_EDIT_TEXT = { ...TEXT_BY_TYPE.edit, formTitle: 'Edit purchase' };

export const KIND_LABELS = { spotted: 'Spotted', bought: 'Bought' };

/** Returns `{name, category, formTitle, submitLabel, uploadedMessage}` for `draft`. */
export function describeDraft({ type, set, fields, model }) {
  const isPurchaseEdit = type === 'acquisition' && set.isInCollection;
  return {
    name: fields.title || model?.name || set?.title,
    category: KIND_LABELS[fields.kind],
    ...(isPurchaseEdit ? PURCHASE_EDIT_TEXT : TEXT_BY_TYPE[type]),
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
    waiting: { label: 'Waiting to upload', icon: 'time-outline', tone: 'accent' },
    offline: { label: 'Waiting for a connection', icon: 'cloud-offline-outline', tone: 'accent' },
    retrying: { label: 'Will try again soon', icon: 'refresh', tone: 'warning' },
    refused: { label: 'Needs your attention', icon: 'alert-circle-outline', tone: 'danger' },
  };
  return descriptions[status];
}
