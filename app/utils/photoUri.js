import { apiClient } from '../service/apiClient.js';

const URI_SCHEME = /^[a-z][a-z\d+.-]*:/i;

/** Resolves `photo`, a URI or a media key. `size` ('card' or 'pin') applies to media keys only. */
export function getPhotoUri(photo, size) {
  if (!photo) {
    return null;
  }
  return URI_SCHEME.test(photo)
    ? photo
    : apiClient.getUri({ url: `/media/${photo}`, params: { size } });
}
