import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';
import { fetchCollectionCsv } from '../../service/collection.js';
import ActionSheet from '../ui/ActionSheet.js';
import IconButton from '../ui/IconButton.js';

const EXPORT_FILE_NAME = 'my-collection.csv';

const CollectionMenu = ({ canExport }) => {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);

  const exportMutation = useMutation({
    mutationFn: async () =>
      documents.saveCsvFile({ fileName: EXPORT_FILE_NAME, text: await fetchCollectionCsv() }),
    onMutate: () => showToast('Preparing your file…'),
    onSuccess: (isSaved) => isSaved && showToast('Your collection was exported.'),
    onError: showErrorToast,
  });

  const importAction = {
    label: 'Import a spreadsheet',
    icon: 'download-outline',
    onPress: () => navigation.navigate('CollectionImport'),
  };
  const exportAction = {
    label: 'Export as CSV',
    icon: 'share-outline',
    onPress: exportMutation.mutate,
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Import or export"
        isDisabled={exportMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="My Collection"
        actions={canExport ? [importAction, exportAction] : [importAction]}
      />
    </>
  );
};

export default CollectionMenu;
