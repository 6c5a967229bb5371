import SwitchRow from '../ui/SwitchRow.js';

function describePrivacy({ isPrivate, isOwnFind }) {
  if (isOwnFind) {
    return isPrivate ? 'Nobody else sees this set.' : 'Off: it shows in the Feed and on the Map.';
  }
  return isPrivate
    ? 'Nobody else sees that you own it.'
    : 'Off: its History names you as an owner.';
}

/** With `isOwnFind` it hides the whole set, and otherwise only the viewer's purchase of it. */
const PrivacySwitch = ({ isPrivate, isOwnFind, ...switchProps }) => (
  <SwitchRow
    label="Only me"
    description={describePrivacy({ isPrivate, isOwnFind })}
    isOn={isPrivate}
    {...switchProps}
  />
);

export default PrivacySwitch;
