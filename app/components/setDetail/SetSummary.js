import { CONDITION_LABELS } from '@scanline-scout/common/setFacts.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { getServerNow } from '../../service/serverClock.js';
import { describeOutcome } from '../../utils/setStatus.js';
import ForPartsTag from '../sets/ForPartsTag.js';
import SetFact from '../sets/SetFact.js';
import SetPrice from '../sets/SetPrice.js';
import SourceTag from '../sets/SourceTag.js';
import TypeTag from '../sets/TypeTag.js';
import Card from '../ui/Card.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import AuctionCountdown from './AuctionCountdown.js';
import HardwareFacts from './HardwareFacts.js';
import ListingFacts from './ListingFacts.js';
import LoggerFact from './LoggerFact.js';
import SetLocation from './SetLocation.js';
import SightingFact from './SightingFact.js';

const SetSummary = ({ set, endedLabel }) => {
  const { tw } = useTheme();
  const isEnded = endedLabel !== null;
  const isSpotted = set.status === 'spotted' && !isEnded;

  return (
    <Card testID="set-summary">
      <View style={tw`gap-1`}>
        {!isEnded && <SetPrice set={set} isLarge />}
        <Text role="heading" variant="subheading" selectable>
          {set.title}
        </Text>
        {Boolean(set.notes) && <Text selectable>{set.notes}</Text>}
        <View style={tw`mt-1 flex-row flex-wrap gap-1.5`}>
          <SourceTag set={set} isSolid />
          {isEnded && <Tag label={endedLabel} icon="flag" isSolid />}
          <ForPartsTag set={set} />
          {set.condition && set.condition !== 'for_parts' && (
            <Tag label={CONDITION_LABELS[set.condition]} />
          )}
          {set.brand && <Tag label={set.brand} />}
          <TypeTag set={set} />
        </View>
      </View>
      {isEnded && (
        <SetFact isHighlighted icon="flag-outline" {...describeOutcome(set, getServerNow())} />
      )}
      {!isEnded && set.auctionEndsAt && <AuctionCountdown set={set} />}
      {isSpotted && <SightingFact set={set} />}
      <HardwareFacts set={set} />
      <SetLocation set={set} hasMap={isSpotted && set.lat != null} />
      {set.source === 'marketplace' && <ListingFacts set={set} isEnded={isEnded} />}
      {(set.logger || set.url) && <LoggerFact set={set} />}
    </Card>
  );
};

export default SetSummary;
