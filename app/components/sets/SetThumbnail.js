import Photo from '../ui/Photo.js';

const ENDED_STYLE = { opacity: 0.4 };

const SetThumbnail = ({ set, isEnded, style }) => (
  <Photo
    photo={set.thumbnailUrl ?? set.photos[0]}
    size="card"
    style={[style, isEnded && ENDED_STYLE]}
  />
);

export default SetThumbnail;
