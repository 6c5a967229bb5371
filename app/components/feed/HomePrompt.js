import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { useSaveHome } from '../../service/home.js';
import { fetchPositionOrigin } from '../../service/places.js';
import { selectNeedsOrigin } from '../../store/filtersSlice.js';
import { dismissHomePrompt, selectIsHomePromptDismissed } from '../../store/preferencesSlice.js';
import LocationPrompt from '../filters/LocationPrompt.js';

/** Asks a new collector for their home. Only a tap on its button opens a system prompt. */
const HomePrompt = () => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const saveHome = useSaveHome();
  const needsOrigin = useSelector(selectNeedsOrigin);
  const isDismissed = useSelector(selectIsHomePromptDismissed);
  const locator = useLocateDevice(async (position) =>
    saveHome(await fetchPositionOrigin(position)),
  );

  if (!needsOrigin || isDismissed) {
    return null;
  }
  return (
    <LocationPrompt
      title="Where are you?"
      hint="See how far away each set is."
      locator={locator}
      onEnterPlace={() => navigation.navigate('HomeLocation')}
      onDismiss={() => dispatch(dismissHomePrompt())}
      style={tw`mx-2 mt-1 rounded-xl border border-border`}
    />
  );
};

export default HomePrompt;
