import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { fetchModelSets } from '../../service/models.js';
import { formatModelName } from '../../utils/modelText.js';
import SetRow from '../sets/SetRow.js';
import Button from '../ui/Button.js';
import PagedList from '../ui/PagedList.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import { getModelQueryOptions } from './catalogCache.js';
import ModelOverview from './ModelOverview.js';
import RecentRevisions from './RecentRevisions.js';

function renderSet({ item: set }) {
  return <SetRow set={set} />;
}

const ModelDetailScreen = ({ navigation, route }) => {
  const { modelId } = route.params;
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();
  const modelQuery = useQuery(getModelQueryOptions(modelId));
  const setsQuery = usePagedQuery({
    queryKey: ['sets', 'model', modelId],
    fetchPage: (request) => fetchModelSets(modelId, request),
  });
  const model = modelQuery.data;

  if (!model || modelQuery.error?.status === 404) {
    return (
      <Screen isGrouped title="Model">
        <QueryFallback query={modelQuery} />
      </Screen>
    );
  }

  const openForm = () => runSignedIn(() => navigation.navigate('ModelForm', { modelId }));

  const refreshScreen = () => {
    // Not awaited: offline, a refetch stays pending until the connection returns.
    modelQuery.refetch();
    return setsQuery.refresh();
  };

  return (
    <Screen
      isGrouped
      title={formatModelName(model)}
      actions={
        <Button label="Edit" icon="create-outline" variant="text" isCompact onPress={openForm} />
      }
    >
      <PagedList
        query={{ ...setsQuery, refresh: refreshScreen }}
        renderItem={renderSet}
        header={
          <View style={tw`gap-3`}>
            <ModelOverview model={model} />
            <RecentRevisions model={model} />
            <Text role="heading" variant="subheading" style={tw`mt-2`}>
              Sets of this model
            </Text>
          </View>
        }
        empty={
          <Text color="secondary">
            None has been listed or logged yet. Live and past sets will show up here.
          </Text>
        }
      />
    </Screen>
  );
};

export default ModelDetailScreen;
