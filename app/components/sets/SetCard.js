import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatLocality } from '../../utils/setLocation.js';
import Icon from '../ui/Icon.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import CountdownTag from './CountdownTag.js';
import FactsLine from './FactsLine.js';
import FavoriteButton from './FavoriteButton.js';
import ForPartsTag from './ForPartsTag.js';
import RemovedSetCard from './RemovedSetCard.js';
import SetAge from './SetAge.js';
import { useSetPolling } from './SetPollingProvider.js';
import SetPrice from './SetPrice.js';
import SetThumbnail from './SetThumbnail.js';
import ShippingTag from './ShippingTag.js';
import SourceTag from './SourceTag.js';
import { useEndedLabel } from './useEndedLabel.js';
import { useOpenSet } from './useOpenSet.js';

const SetCardContent = ({ set }) => {
  const { tw } = useTheme();
  const openSet = useOpenSet(set);
  const endedLabel = useEndedLabel(set);
  const isEnded = endedLabel !== null;
  const distance = useUnits().formatDistance(set.distanceMi, set.isLocationApproximate);

  return (
    <Touchable onPress={openSet} style={tw`grow`}>
      <View>
        <SetThumbnail set={set} isEnded={isEnded} style={tw`aspect-4/3 w-full rounded-t-lg`} />
        <View style={tw`absolute left-1.5 right-11 top-1.5 flex-row flex-wrap gap-1`}>
          <SourceTag set={set} isSolid />
          {set.isNew && <Tag label="New" tone="success" isSolid />}
          <ForPartsTag set={set} />
        </View>
        <View style={tw`absolute inset-x-1.5 bottom-1.5 flex-row flex-wrap gap-1`}>
          {isEnded && <Tag label={endedLabel} icon="flag" tone="overlay" />}
          {!isEnded && set.auctionEndsAt && <CountdownTag set={set} tone="overlay" />}
          {distance && <Tag label={distance} tone="overlay" style={tw`ml-auto`} />}
        </View>
      </View>
      <View style={tw`grow gap-0.5 px-2 pb-2 pt-1.5`}>
        <SetPrice set={set} isEnded={isEnded} />
        <Text
          variant="small"
          weight="medium"
          color={isEnded ? 'secondary' : 'primary'}
          numberOfLines={2}
        >
          {set.title}
        </Text>
        <FactsLine set={set} />
        <View style={tw`mt-auto flex-row items-center gap-0.5 pt-0.5`}>
          <Icon name="location-outline" size={13} color="secondary" />
          <Text variant="caption" color="secondary" numberOfLines={1} style={tw`flex-1`}>
            {formatLocality(set)}
          </Text>
        </View>
        <View
          style={tw`min-h-5 flex-row flex-wrap content-center items-center justify-between gap-1`}
        >
          <SetAge set={set} style={tw`shrink`} />
          <ShippingTag set={set} />
        </View>
      </View>
    </Touchable>
  );
};

const SetCard = ({ set, style }) => {
  const { tw } = useTheme();
  useSetPolling(set.id);

  return (
    <View testID="set-card" style={[tw`rounded-lg bg-tile shadow-card`, style]}>
      {set.isRemoved ? <RemovedSetCard /> : <SetCardContent set={set} />}
      {/* A sibling of the card's button, because screen readers cannot reach nested buttons. */}
      <View style={tw`absolute right-0 top-0`}>
        {(!set.isRemoved || set.favoritedAt) && <FavoriteButton set={set} size={32} />}
      </View>
    </View>
  );
};

export default memo(SetCard);
