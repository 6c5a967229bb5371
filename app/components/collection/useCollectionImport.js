import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import { useToast } from '../../context/ToastContext.js';
import { sendCollectionFile } from '../../service/collection.js';
import { invalidateFinds } from '../../service/finds.js';

/** Holds a picked `file`, the `options` chosen for it, and the server's `preview` of both. */
export function useCollectionImport() {
  const { documents, crashReports } = useDevice();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [{ file, options }, setRequest] = useState({ file: null, options: {} });
  const [preview, setPreview] = useState(null);

  const previewMutation = useMutation({
    mutationFn: (request) => sendCollectionFile(request.file, { ...request.options, dryRun: true }),
  });
  const importMutation = useMutation({
    mutationFn: () => sendCollectionFile(file, options),
    // After a lost reply, the sets may have been added all the same.
    onSettled: () => {
      invalidateFinds(queryClient);
    },
  });

  const loadPreview = (request) => {
    setRequest(request);
    importMutation.reset();
    // Only the latest call's callback runs, so a slow earlier reply cannot replace this one.
    previewMutation.mutate(request, { onSuccess: setPreview });
  };

  const pickMutation = useMutation({
    mutationFn: () => documents.pickCsvFile(),
    onSuccess: (pickedFile) => {
      if (pickedFile) {
        setPreview(null);
        loadPreview({ file: pickedFile, options: {} });
      }
    },
    onError: () => showToast("We couldn't open that file.", { tone: 'danger' }),
  });

  useEffect(() => {
    if (!file) {
      return undefined;
    }
    return () => documents.deletePickedFile(file).catch(crashReports.recordError);
  }, [file, documents, crashReports]);

  return {
    file,
    options,
    preview,
    previewMutation,
    importMutation,
    pickFile: () => pickMutation.mutate(),
    changeOptions: (changes) => loadPreview({ file, options: { ...options, ...changes } }),
  };
}
