import { describeShipping } from '../../utils/setLocation.js';
import Tag from '../ui/Tag.js';
import { useViewerOrigin } from './useViewerOrigin.js';

const ShippingTag = ({ set }) => {
  const { country } = useViewerOrigin();
  const { tag, shipsToViewer } = describeShipping(set.shipsTo, country);

  if (set.source === 'community' || !tag) {
    return null;
  }
  return shipsToViewer ? (
    <Tag label={tag} icon="cube-outline" tone="success" />
  ) : (
    <Tag label={tag} icon="car-outline" />
  );
};

export default ShippingTag;
