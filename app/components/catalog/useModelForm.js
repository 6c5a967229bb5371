import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { createModel, fetchModel, updateModel } from '../../service/models.js';
import { applyServerError } from '../../utils/forms.js';
import { getModelQueryOptions, invalidateCatalog } from './catalogCache.js';
import {
  buildEdit,
  buildFormValues,
  convertFormToFields,
  describeConflict,
  modelFormSchema,
} from './modelForm.js';

const CONFLICT_MESSAGE =
  'Someone else edited this model while you were typing. Check the marked fields, and save again to keep your version.';

/**
 * The form that adds a model, or edits `modelId`, which Model Detail has already loaded.
 * `onSaved` receives the saved model, or null when the edit changed nothing.
 */
export function useModelForm({ modelId, initialFields }) {
  const queryClient = useQueryClient();
  const [originalModel] = useState(
    () => modelId && queryClient.getQueryData(getModelQueryOptions(modelId).queryKey),
  );
  const latestModel = useRef(originalModel);
  const form = useJoiForm(modelFormSchema, {
    defaultValues: buildFormValues(originalModel ?? initialFields),
  });

  const cacheModel = (model) => {
    queryClient.setQueryData(getModelQueryOptions(model.id).queryKey, model);
    invalidateCatalog(queryClient);
    return model;
  };

  const saveFields = async (fields) => {
    if (!modelId) {
      return cacheModel(await createModel(fields));
    }
    const edit = buildEdit(fields, { originalModel, latestModel: latestModel.current });
    return edit && cacheModel(await updateModel(modelId, edit));
  };

  const showConflict = async (conflictingFields) => {
    const model = cacheModel(await fetchModel(modelId));
    for (const field of conflictingFields) {
      // The next save may overwrite only the values that the editor has now been shown.
      latestModel.current = { ...latestModel.current, [field]: model[field] };
      form.setError(field, { type: 'server', message: describeConflict(field, model) });
    }
    form.setError('root', { type: 'server', message: CONFLICT_MESSAGE });
  };

  const showError = (error) => applyServerError(form, error);

  const createSaveHandler = (onSaved) =>
    form.handleSubmit(async (values) => {
      try {
        onSaved(await saveFields(convertFormToFields(values)));
      } catch (error) {
        if (error.code === 'edit_conflict') {
          await showConflict(Object.keys(error.fields)).catch(showError);
        } else {
          showError(error);
        }
      }
    });

  return { form, createSaveHandler };
}
