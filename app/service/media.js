/* global FileReader */
import { apiClient } from './apiClient.js';

function convertToDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The photo as a data URI, which unlike the image cache on disk does not outlive a sign-out. */
export function getOwnPhotoQueryOptions(key, size) {
  return {
    queryKey: ['me', 'photo', key, size],
    queryFn: async ({ signal }) => {
      const config = { params: { size }, responseType: 'blob', signal };
      return convertToDataUri((await apiClient.get(`/media/${key}`, config)).data);
    },
    staleTime: 'static',
  };
}
