import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatLocality } from '../../utils/setLocation.js';
import Notice from '../ui/Notice.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import CountdownTag from './CountdownTag.js';
import FactsLine from './FactsLine.js';
import ForPartsTag from './ForPartsTag.js';
import SetAge from './SetAge.js';
import { useSetPolling } from './SetPollingProvider.js';
import SetPrice from './SetPrice.js';
import SetThumbnail from './SetThumbnail.js';
import ShippingTag from './ShippingTag.js';
import SourceTag from './SourceTag.js';
import { useEndedLabel } from './useEndedLabel.js';
import { useOpenSet } from './useOpenSet.js';

/** True when the price line of a find would only repeat its source tag. */
function isPriceLineRedundant({ status, priceCents, venue, lastSighting }) {
  return (
    status === 'owned' || (status === 'spotted' && priceCents == null && !venue && !lastSighting)
  );
}

/** A set as a list row. `subtitle` replaces the location. */
const SetRow = ({ set, onPress, subtitle, hasFacts = true }) => {
  const { tw } = useTheme();
  const openSet = useOpenSet(set);
  const endedLabel = useEndedLabel(set);
  const isEnded = endedLabel !== null;
  const distance = useUnits().formatDistance(set.distanceMi, set.isLocationApproximate);
  const location = [formatLocality(set), distance].filter(Boolean).join(' · ');
  useSetPolling(set.id);

  if (set.isRemoved) {
    return (
      <Notice
        tone="neutral"
        icon="television-classic-off"
        message="This set was removed."
        style={tw`min-h-28`}
      />
    );
  }

  return (
    <View
      testID="set-row"
      style={tw`flex-row items-center rounded-xl border border-border bg-card`}
    >
      <Touchable onPress={onPress ?? openSet} style={tw`flex-1 flex-row items-center gap-3 p-2`}>
        <SetThumbnail set={set} isEnded={isEnded} style={tw`h-24 w-24 rounded-lg`} />
        <View style={tw`flex-1 gap-0.5`}>
          {!isPriceLineRedundant(set) && <SetPrice set={set} isEnded={isEnded} />}
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {set.title}
          </Text>
          {hasFacts && <FactsLine set={set} />}
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle ?? location}
          </Text>
          {!subtitle && set.status === 'spotted' && <SetAge set={set} />}
          <View style={tw`mt-0.5 flex-row flex-wrap gap-1`}>
            <SourceTag set={set} />
            <ForPartsTag set={set} />
            {isEnded && <Tag label={endedLabel} icon="flag" isSolid />}
            {!isEnded && set.auctionEndsAt && <CountdownTag set={set} />}
            {!isEnded && <ShippingTag set={set} />}
          </View>
        </View>
      </Touchable>
    </View>
  );
};

export default SetRow;
