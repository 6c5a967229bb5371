import { useNavigation } from '@react-navigation/native';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import MenuRow from '../ui/MenuRow.js';

/** Renders a row per link: `{screen, isPublic?}` and the props of `MenuRow`. */
const ProfileLinks = ({ links }) => {
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();

  return links.map(({ screen, isPublic, ...rowProps }) => {
    const openScreen = () => navigation.navigate(screen);
    const handlePress = isPublic ? openScreen : () => runSignedIn(openScreen);
    return <MenuRow key={screen} onPress={handlePress} {...rowProps} />;
  });
};

export default ProfileLinks;
