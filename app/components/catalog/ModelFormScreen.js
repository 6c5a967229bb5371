import { useQuery } from '@tanstack/react-query';
import { getModelQueryOptions } from '../../service/models.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import ModelForm from './ModelForm.js';

/** Edits `modelId`, or adds a model and links the set `setId` to it when one is given. */
const ModelFormScreen = ({ route }) => {
  const { modelId, setId, ...initialFields } = route.params ?? {};
  const query = useQuery({ ...getModelQueryOptions(modelId), enabled: Boolean(modelId) });

  if (modelId && !query.data) {
    return (
      <Screen title="Edit model">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <ModelForm initialModel={query.data ?? initialFields} setId={setId} />;
};

export default ModelFormScreen;
