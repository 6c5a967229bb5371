import { useNavigation } from '@react-navigation/native';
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

/** Edits `initialModel` when it has an id, and otherwise adds a model that starts from its fields. */
const ModelForm = ({ initialModel, setId }) => {
  const modelId = initialModel.id;
  const navigation = useNavigation();
  const showToast = useToast();
  const linkModel = useLinkModel(setId);
  const { form, createSaveHandler } = useModelForm(initialModel);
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

export default ModelForm;
