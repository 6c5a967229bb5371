import { useToast } from '../../context/ToastContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import FormScreen from '../ui/FormScreen.js';
import ModelFields from './ModelFields.js';
import { useLinkModel } from './useLinkModel.js';
import { useModelForm } from './useModelForm.js';

function getFormMessage({ root, ...fieldErrors }) {
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  return root?.message ?? (hasFieldErrors ? 'Check the marked fields.' : undefined);
}

/** Edits `modelId`, or adds a model and links the set `setId` to it when one is given. */
const ModelFormScreen = ({ navigation, route }) => {
  const { modelId, setId, ...initialFields } = route.params ?? {};
  const showToast = useToast();
  const linkModel = useLinkModel(setId);
  const { form, createSaveHandler } = useModelForm({ modelId, initialFields });
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const handleSaved = (model) => {
    allowLeaving();
    if (modelId) {
      showToast(model ? 'Edit saved.' : 'Nothing was changed.');
      navigation.goBack();
    } else if (setId) {
      linkModel.mutate(model);
      navigation.goBack();
    } else {
      showToast('Model added.');
      navigation.replace('ModelDetail', { modelId: model.id });
    }
  };

  return (
    <FormScreen
      title={modelId ? 'Edit model' : 'Add a model'}
      subtitle="Earns 5 points if it stands for 48 hours"
      submitLabel={modelId ? 'Save changes' : 'Add to catalog'}
      onSubmit={createSaveHandler(handleSaved)}
      isSubmitting={isSubmitting}
      error={getFormMessage(errors)}
    >
      <ModelFields control={form.control} />
    </FormScreen>
  );
};

export default ModelFormScreen;
