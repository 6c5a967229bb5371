import { MAX_IMPORT_ROW_COUNT } from '@scanline-scout/common/schemas/collectionFiles.js';
import { useToast } from '../../context/ToastContext.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { formatCount } from '../../utils/plural.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import FormScreen from '../ui/FormScreen.js';
import MenuRow from '../ui/MenuRow.js';
import Screen from '../ui/Screen.js';
import Spinner from '../ui/Spinner.js';
import ImportColumns from './ImportColumns.js';
import ImportErrors from './ImportErrors.js';
import ImportQuestions from './ImportQuestions.js';
import ImportRows from './ImportRows.js';
import { useCollectionImport } from './useCollectionImport.js';

const TITLE = 'Import a spreadsheet';
const REFUSED_FILE_STATUSES = [400, 413];

function describeCounts({ newCount, knownCount }) {
  const knownText = knownCount > 0 && `${knownCount.toLocaleString('en-US')} already added`;
  return [formatCount(newCount, 'new set'), knownText].filter(Boolean).join(' · ');
}

/** Returns the `FormScreen` props of the button that imports `preview`. */
function describeSubmitButton({ newCount, dateQuestions }) {
  if (dateQuestions.some(({ order }) => order === null)) {
    return { submitLabel: 'Choose day or month first', isSubmitDisabled: true };
  }
  return newCount === 0
    ? { submitLabel: 'Nothing new to import', isSubmitDisabled: true }
    : { submitLabel: `Import ${formatCount(newCount, 'set')}` };
}

const ImportScreen = ({ navigation }) => {
  const showToast = useToast();
  const { file, options, preview, previewMutation, importMutation, pickFile, changeOptions } =
    useCollectionImport();
  const error = previewMutation.error ?? importMutation.error;

  const reloadPreview = () => changeOptions({});

  const importFile = () =>
    importMutation.mutate(undefined, {
      onSuccess: () => {
        // The reply to a retry counts nothing as new.
        showToast(`${formatCount(preview.newCount, 'set')} imported, seen only by you.`);
        navigation.goBack();
      },
    });

  const renderFilePrompt = () => {
    if (previewMutation.isPending) {
      return <Spinner />;
    }
    if (!error) {
      return (
        <EmptyState
          icon="document-text-outline"
          title="Bring your list"
          hint={`Choose a CSV file with a set in each row, up to ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')}. You can check it before anything is added, and only you will see the sets.`}
          actionLabel="Choose a file"
          onAction={pickFile}
        />
      );
    }
    const errorProps = REFUSED_FILE_STATUSES.includes(error.status)
      ? {
          title: "We couldn't read that file",
          actionLabel: 'Choose another file',
          onAction: pickFile,
        }
      : { title: "The preview didn't load", actionLabel: 'Try again', onAction: reloadPreview };
    return <EmptyState icon="alert-circle-outline" hint={getErrorMessage(error)} {...errorProps} />;
  };

  if (preview === null) {
    return (
      <Screen title={TITLE} isGrouped isScrollable>
        {renderFilePrompt()}
      </Screen>
    );
  }

  const submitProps = previewMutation.isError
    ? { submitLabel: 'Try again', onSubmit: reloadPreview }
    : { ...describeSubmitButton(preview), onSubmit: importFile };

  return (
    <FormScreen
      title={TITLE}
      isGrouped
      error={error && getErrorMessage(error)}
      isSubmitting={previewMutation.isPending || importMutation.isPending}
      {...submitProps}
    >
      <MenuRow
        icon="document-text-outline"
        tone="purple"
        label={file.name}
        description={describeCounts(preview)}
        trailing={<Button label="Change" variant="text" isCompact onPress={pickFile} />}
      />
      <ImportQuestions preview={preview} options={options} onChange={changeOptions} />
      {preview.errors.length > 0 && <ImportErrors errors={preview.errors} />}
      <ImportColumns preview={preview} options={options} onChange={changeOptions} />
      {preview.newCount > 0 && <ImportRows rows={preview.newRows} count={preview.newCount} />}
    </FormScreen>
  );
};

export default ImportScreen;
