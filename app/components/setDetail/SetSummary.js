import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatDistance, formatLocality } from '../../utils/setLocation.js';
import { describeOutcome } from '../../utils/setStatus.js';
import SetFact from '../sets/SetFact.js';
import SetPrice from '../sets/SetPrice.js';
import SourceTag from '../sets/SourceTag.js';
import TypeTag from '../sets/TypeTag.js';
import Card from '../ui/Card.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import AuctionCountdown from './AuctionCountdown.js';
import ListingFacts from './ListingFacts.js';

function formatLocationDetail(set) {
  const distance = formatDistance(set);
  if (distance) {
    return `${distance} away`;
  }
  return set.isLocationApproximate ? 'Approximate location' : null;
}

const SetSummary = ({ set, endedLabel }) => {
  const { tw } = useTheme();
  const isEnded = endedLabel !== null;

  return (
    <Card testID="set-summary">
      <View style={tw`gap-1`}>
        {!isEnded && <SetPrice set={set} isLarge />}
        <Text role="heading" variant="subheading" selectable>
          {set.title}
        </Text>
        <View style={tw`mt-1 flex-row flex-wrap gap-1.5`}>
          <SourceTag set={set} isSolid />
          {isEnded && <Tag label={endedLabel} icon="flag" isSolid />}
          {set.brand && <Tag label={set.brand} />}
          <TypeTag set={set} />
        </View>
      </View>
      {isEnded && <SetFact isHighlighted icon="flag-outline" {...describeOutcome(set)} />}
      {!isEnded && set.auctionEndsAt && <AuctionCountdown set={set} />}
      <SetFact
        icon="location-outline"
        title={formatLocality(set)}
        detail={formatLocationDetail(set)}
      />
      {set.source === 'marketplace' && <ListingFacts set={set} />}
      {set.source === 'community' && set.logger && (
        <SetFact icon="person-outline" title={`Found by ${set.logger.username}`} />
      )}
    </Card>
  );
};

export default SetSummary;
