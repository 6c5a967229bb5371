import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import Tag from '../ui/Tag.js';

const TypeTag = ({ set }) =>
  set.type === 'other' ? null : <Tag label={SET_TYPE_DETAILS[set.type].label} />;

export default TypeTag;
