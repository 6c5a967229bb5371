import { Platform, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import Button from '../ui/Button.js';
import MessageSetCard from './MessageSetCard.js';

const PIN_LABEL = 'Exact%20spot';

function buildMapsUrl({ lat, lng }) {
  // toFixed keeps a value near zero out of exponent notation.
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${PIN_LABEL}`
    : `geo:0,0?q=${position}(${PIN_LABEL})`;
}

/** Wraps a message's bubble with the card of its set and the link to its exact spot. */
const MessageAttachments = ({ message: { set, spot }, isOutgoing, children }) => {
  const { tw } = useTheme();
  const openLink = useOpenLink();
  const sideClass = isOutgoing ? 'self-end' : 'self-start';

  return (
    <View style={tw`gap-1`}>
      {set && <MessageSetCard set={set} style={tw.style('mt-1 w-[82%]', sideClass)} />}
      {children}
      {spot && (
        <Button
          label="Open in Maps"
          icon="navigate"
          variant="soft"
          isCompact
          onPress={() => openLink(buildMapsUrl(spot))}
          style={tw.style(sideClass)}
        />
      )}
    </View>
  );
};

export default MessageAttachments;
