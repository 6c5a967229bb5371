import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getModelSetsOptions } from '../../service/models.js';
import { formatModelName } from '../../utils/modelText.js';
import SetRow from '../sets/SetRow.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import Text from '../ui/Text.js';
import SectionHeading from './SectionHeading.js';
import { SET_GROUPS } from './setGroups.js';

const MAX_ROW_COUNT = 4;

/** The first sets of one group, below `children`. Without `emptyText`, an empty group is left out. */
const ModelSetsSection = ({ model, group, children }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const origin = useViewerOrigin();
  const query = usePagedQuery(getModelSetsOptions(model.id, group, origin));
  const { title, emptyText, getSubtitle } = SET_GROUPS[group];
  const isEmpty = query.items.length === 0;

  if (isEmpty && !emptyText && !query.isError) {
    return null;
  }

  const openList = () =>
    navigation.navigate('ModelSets', {
      modelId: model.id,
      modelName: formatModelName(model),
      group,
    });

  return (
    <View testID={`model-sets-${group}`} style={tw`gap-2`}>
      <SectionHeading title={title} onSeeAll={query.items.length > MAX_ROW_COUNT && openList} />
      {children}
      {!query.data && <InlineQueryFallback query={query} />}
      {query.data && isEmpty && <Text color="secondary">{emptyText}</Text>}
      {query.items.slice(0, MAX_ROW_COUNT).map((set) => (
        <SetRow key={set.id} set={set} subtitle={getSubtitle?.(set)} hasFacts={false} />
      ))}
    </View>
  );
};

export default ModelSetsSection;
