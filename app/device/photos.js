import { MAX_PHOTO_SIDE_PX } from '@scanline-scout/common/limits.js';
import { NativeModules, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // A quality below 1 makes the picker re-encode small photos too, which converts HEIC to JPEG.
  quality: 0.8,
};
const STATUS_BY_ERROR_CODE = { permission: 'denied', camera_unavailable: 'unavailable' };
const DENIED_RESULT = { status: 'denied', uris: [] };

function convertResponse({ didCancel, errorCode, assets = [] }, limit) {
  if (didCancel) {
    return { status: 'cancelled', uris: [] };
  }
  if (assets.length === 0) {
    return { status: STATUS_BY_ERROR_CODE[errorCode] ?? 'failed', uris: [] };
  }
  // Android's fallback picker ignores selectionLimit.
  return { status: 'picked', uris: assets.slice(0, limit).map((asset) => asset.uri) };
}

// Android opens the system's camera app, which needs no permission of ours.
async function isCameraDenied() {
  return Platform.OS === 'ios' && NativeModules.PermissionStatusModule.isCameraDenied();
}

async function pickFromLibrary({ limit }) {
  const response = await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit });
  return convertResponse(response, limit);
}

async function takeWithCamera() {
  // Without permission the iOS picker shows a black camera, and reports only a cancellation.
  if (await isCameraDenied()) {
    return DENIED_RESULT;
  }
  const response = await launchCamera(PICKER_OPTIONS);
  return (await isCameraDenied()) ? DENIED_RESULT : convertResponse(response, 1);
}

export const photos = { pickFromLibrary, takeWithCamera };
