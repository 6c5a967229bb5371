import { EMPTY_MODEL } from '@scanline-scout/common/modelFields.js';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { useUnits } from '../../hooks/useUnits.js';
import {
  createModel,
  getModelQueryOptions,
  invalidateCatalog,
  updateModel,
} from '../../service/models.js';
import { applyServerError } from '../../utils/forms.js';
import {
  buildEdit,
  buildFormValues,
  convertFormToFields,
  createModelFormSchema,
  describeConflict,
} from './modelFormValues.js';

const CONFLICT_MESSAGE =
  'Someone else edited this model while you were typing. Check the marked fields, and save again to keep your version.';

/**
 * The form that adds a model, or edits `initialModel` when that has an id.
 * `onSaved` receives the saved model, or null when the edit changed nothing.
 */
export function useModelForm(initialModel) {
  const queryClient = useQueryClient();
  const units = useUnits();
  const [originalModel] = useState({ ...EMPTY_MODEL, ...initialModel });
  const latestModel = useRef(originalModel);
  const modelId = originalModel.id;
  const schema = useMemo(() => createModelFormSchema(units), [units]);
  const form = useJoiForm(schema, { defaultValues: buildFormValues(initialModel, units) });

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
    const model = await queryClient.fetchQuery({ ...getModelQueryOptions(modelId), staleTime: 0 });
    for (const field of conflictingFields) {
      // The next save may overwrite only the values that the editor has now been shown.
      latestModel.current = { ...latestModel.current, [field]: model[field] };
      form.setError(field, { type: 'server', message: describeConflict(field, model, units) });
    }
    form.setError('root', { type: 'server', message: CONFLICT_MESSAGE });
  };

  const showError = (error) => applyServerError(form, error);

  const createSaveHandler = (onSaved) =>
    form.handleSubmit(async (values) => {
      try {
        onSaved(await saveFields(convertFormToFields(values, { originalModel, units })));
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
