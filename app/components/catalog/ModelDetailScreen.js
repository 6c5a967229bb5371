import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { getModelQueryOptions, invalidateModel } from '../../service/models.js';
import { getLocalModelOptions } from '../../service/savedCatalog/catalogQueries.js';
import { formatModelName } from '../../utils/modelText.js';
import PollFailureNotice from '../sets/PollFailureNotice.js';
import Button from '../ui/Button.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import StaleDataBanner from '../ui/StaleDataBanner.js';
import ModelOverview from './ModelOverview.js';
import ModelSetsSection from './ModelSetsSection.js';
import PricePlot from './PricePlot.js';
import RecentRevisions from './RecentRevisions.js';
import { useIsUnanswered } from './useIsUnanswered.js';
import { useSavedCatalog } from './useSavedCatalog.js';
import WantButton from './WantButton.js';

const ModelDetailScreen = ({ navigation, route }) => {
  const { modelId } = route.params;
  const { tw, colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const runSignedIn = useSignInGate();
  const savedCatalog = useSavedCatalog();
  const query = useQuery(getModelQueryOptions(modelId));
  const isUnanswered = useIsUnanswered(query);
  const localQuery = useQuery({
    ...getLocalModelOptions(savedCatalog, modelId),
    enabled: isUnanswered && Boolean(savedCatalog.manifest),
  });
  const model = query.data ?? localQuery.data;

  if (!model || query.error?.status === 404) {
    return (
      <Screen isGrouped title="Model">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const openForm = () => runSignedIn(() => navigation.navigate('ModelForm', { modelId }));

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await invalidateModel(savedCatalog.queryClient, model.id);
    setIsRefreshing(false);
  };

  return (
    <Screen
      isGrouped
      title={formatModelName(model)}
      footer={<WantButton model={model} />}
      actions={
        <Button label="Edit" icon="create-outline" variant="text" isCompact onPress={openForm} />
      }
    >
      <StaleDataBanner query={query} hasFallbackData />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`column gap-3 px-4 pt-3`, { paddingBottom: bottomInset + 16 }]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            colors={[colors.accent]}
            tintColor={colors.accent}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <ModelOverview model={model} />
        <ModelSetsSection model={model} group="for_sale" />
        {query.data && (
          <>
            <ModelSetsSection model={model} group="past">
              <PricePlot modelId={model.id} />
            </ModelSetsSection>
            <ModelSetsSection model={model} group="owned" />
            <RecentRevisions model={model} />
          </>
        )}
      </ScrollView>
      {!query.isError && <PollFailureNotice />}
    </Screen>
  );
};

export default ModelDetailScreen;
