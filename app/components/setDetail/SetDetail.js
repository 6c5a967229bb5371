import { useState } from 'react';
import { Animated, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import { useMarkSetOpened } from '../../service/notifications.js';
import { isPublicSet } from '../../utils/setStatus.js';
import SetModelSection from '../catalog/SetModelSection.js';
import CommentsSection from '../comments/CommentsSection.js';
import SetFindActions from '../finds/SetFindActions.js';
import { useEndedLabel } from '../sets/useEndedLabel.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import FormScrollView from '../ui/FormScrollView.js';
import InlineQueryFallback from '../ui/InlineQueryFallback.js';
import Screen from '../ui/Screen.js';
import StaleDataBanner from '../ui/StaleDataBanner.js';
import LiveAlternatives from './LiveAlternatives.js';
import SetAttribution from './SetAttribution.js';
import SetDetailHeader from './SetDetailHeader.js';
import SetGallery from './SetGallery.js';
import SetListings from './SetListings.js';
import SetSummary from './SetSummary.js';
import SetTimeline from './SetTimeline.js';
import { usePinnedActions } from './usePinnedActions.js';

const GALLERY_ASPECT_RATIO = 1.2;
const MAX_GALLERY_WINDOW_FRACTION = 0.45;
const EMPTY_GALLERY_HEIGHT = 180;

function getGalleryHeight(set, { width, height }) {
  if (set.photos.length === 0 && !set.thumbnailUrl) {
    return EMPTY_GALLERY_HEIGHT;
  }
  return Math.round(Math.min(width / GALLERY_ASPECT_RATIO, height * MAX_GALLERY_WINDOW_FRACTION));
}

/** The body of Set Detail. `set` is the card's data until `query` has loaded the details. */
const SetDetail = ({ set, query }) => {
  const { tw } = useTheme();
  const windowSize = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const endedLabel = useEndedLabel(set);
  const isEnded = endedLabel !== null;
  const pinnedActions = usePinnedActions(set, isEnded);
  const hasFooter = pinnedActions.length > 0;
  const galleryHeight = getGalleryHeight(set, windowSize);
  useMarkSetOpened(set.id);

  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
    useNativeDriver: true,
  });

  return (
    <Screen
      isGrouped
      header={
        <View style={[tw`bg-card`, { paddingTop: top }]}>
          <StaleDataBanner query={query} hasFallbackData />
        </View>
      }
      footer={hasFooter && pinnedActions.map((action) => <Button key={action.icon} {...action} />)}
    >
      <SetDetailHeader set={set} scrollOffset={scrollOffset} galleryHeight={galleryHeight} />
      <FormScrollView
        testID="set-detail"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: hasFooter ? 0 : bottom }}
      >
        <SetGallery set={set} height={galleryHeight} />
        <View style={tw`column gap-3 px-2 pb-4 pt-2`}>
          <SetSummary set={set} endedLabel={endedLabel} />
          <SetFindActions set={set} />
          <SetListings set={set} />
          {isEnded && set.modelId && <LiveAlternatives set={set} />}
          <SetModelSection set={set} />
          <Card title="History">
            {set.events ? <SetTimeline set={set} /> : <InlineQueryFallback query={query} />}
          </Card>
          {isPublicSet(set) && <CommentsSection set={set} />}
          <SetAttribution set={set} />
        </View>
      </FormScrollView>
    </Screen>
  );
};

export default SetDetail;
