import { CONDITION_LABELS } from '@scanline-scout/common/setFacts.js';
import Tag from '../ui/Tag.js';

const ForPartsTag = ({ set }) =>
  set.condition === 'for_parts' ? (
    <Tag label={CONDITION_LABELS.for_parts} icon="construct" tone="danger" isSolid />
  ) : null;

export default ForPartsTag;
