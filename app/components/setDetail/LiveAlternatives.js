import { StackActions, useNavigation } from '@react-navigation/native';
import { isAvailable } from '@scanline-scout/common/lifecycle.js';
import { useQuery } from '@tanstack/react-query';
import { getServerNow } from '../../service/serverClock.js';
import { getAvailableSetsOptions } from '../../service/sets.js';
import SetRow from '../sets/SetRow.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import Text from '../ui/Text.js';

const MAX_ROW_COUNT = 3;

function selectAvailableSets({ items }) {
  return items.filter((set) => isAvailable(set, getServerNow())).slice(0, MAX_ROW_COUNT);
}

/** Points from an ended `set` to live sets of the same model. */
const LiveAlternatives = ({ set }) => {
  const navigation = useNavigation();
  const query = useQuery({
    ...getAvailableSetsOptions(set.modelId, useViewerOrigin()),
    select: selectAvailableSets,
  });

  const openModel = () =>
    navigation.dispatch(StackActions.push('ModelDetail', { modelId: set.modelId }));

  return (
    <Card title="Same model, available now">
      {!query.data && <InlineQueryFallback query={query} />}
      {query.data?.length === 0 && <Text color="secondary">None is listed at the moment.</Text>}
      {query.data?.map((liveSet) => (
        <SetRow key={liveSet.id} set={liveSet} />
      ))}
      <Button label="See all sets of this model" variant="soft" isCompact onPress={openModel} />
    </Card>
  );
};

export default LiveAlternatives;
