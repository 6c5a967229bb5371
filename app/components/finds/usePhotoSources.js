import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';

/** Returns the `photo` prop for each draft photo: its file's URI once known, or its media key. */
export function usePhotoSources(photos) {
  const { files } = useDevice();
  const [urisByFileName, setUrisByFileName] = useState({});

  useEffect(() => {
    for (const { fileName } of photos.filter((photo) => photo.fileName)) {
      files.getDraftPhotoUri(fileName).then((uri) => {
        setUrisByFileName((uris) => (uris[fileName] ? uris : { ...uris, [fileName]: uri }));
      });
    }
  }, [files, photos]);

  return photos.map(({ fileName, key }) => (fileName ? urisByFileName[fileName] : key));
}
