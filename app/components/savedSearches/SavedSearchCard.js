import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { updateSavedSearch, useSavedSearchMutation } from '../../service/savedSearches.js';
import { useEnablePush } from '../notifications/usePushStatus.js';
import IconTile from '../ui/IconTile.js';
import SwitchRow from '../ui/SwitchRow.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import MatchThumbnail from './MatchThumbnail.js';
import SavedSearchMenu from './SavedSearchMenu.js';
import { useFilterSummary } from './useFilterSummary.js';
import { useRunSavedSearch } from './useRunSavedSearch.js';

const SavedSearchCard = ({ search }) => {
  const { tw } = useTheme();
  const showErrorToast = useErrorToast();
  const runSearch = useRunSavedSearch();
  const enablePush = useEnablePush();
  const summary = useFilterSummary(search.filters);
  const alertMutation = useSavedSearchMutation(
    (alertsOn) => updateSavedSearch(search.id, { alertsOn }),
    { onError: showErrorToast },
  );

  const handleToggle = (alertsOn) => {
    alertMutation.mutate(alertsOn);
    if (alertsOn) {
      enablePush();
    }
  };

  return (
    <View testID="saved-search" style={tw`rounded-xl bg-card shadow-card`}>
      <View style={tw`flex-row items-center pr-1`}>
        <Touchable
          onPress={() => runSearch(search)}
          style={tw`flex-1 flex-row items-center gap-3 py-3 pl-3`}
        >
          <IconTile icon="search" tone="accent" />
          <View style={tw`flex-1 gap-0.5`}>
            <Text variant="label" numberOfLines={2}>
              {search.name}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={3}>
              {summary}
            </Text>
          </View>
          {search.newMatchCount > 0 && (
            <View>
              <Tag label={`${search.newMatchCount} new`} tone="accent" isSolid />
            </View>
          )}
        </Touchable>
        <SavedSearchMenu search={search} />
      </View>
      {search.newMatches.length > 0 && (
        <View style={tw`flex-row px-2 pb-3`}>
          {search.newMatches.map((set) => (
            <MatchThumbnail key={set.id} set={set} />
          ))}
        </View>
      )}
      <SwitchRow
        label="Alert me about new matches"
        accessibilityLabel={`Alerts for ${search.name}`}
        isOn={alertMutation.isPending ? alertMutation.variables : search.alertsOn}
        onToggle={handleToggle}
        style={tw`border-t border-border px-3`}
      />
    </View>
  );
};

export default SavedSearchCard;
