import { useState } from 'react';
import PhotoViewer from '../ui/PhotoViewer.js';

/** Returns `openPhoto(index)` and the `photoViewer` element, which is null while closed. */
export function usePhotoViewer(photos) {
  const [initialIndex, setInitialIndex] = useState(null);
  const photoViewer =
    initialIndex === null ? null : (
      <PhotoViewer
        photos={photos}
        initialIndex={initialIndex}
        onClose={() => setInitialIndex(null)}
      />
    );
  return { openPhoto: setInitialIndex, photoViewer };
}
