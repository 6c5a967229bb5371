import { useNavigation } from '@react-navigation/native';
import { getCountryName } from '@scanline-scout/common/countries.js';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { selectHome, selectHomeCountry } from '../../store/filtersSlice.js';
import { setUnitSystem } from '../../store/preferencesSlice.js';
import { getUnits } from '../../utils/units.js';
import IconTile from '../ui/IconTile.js';
import MenuRow from '../ui/MenuRow.js';
import SwitchRow from '../ui/SwitchRow.js';

function describeHome({ postalCode, locality, country }) {
  return [postalCode, locality, getCountryName(country)].filter(Boolean).join(', ');
}

/** Profile's rows for the home and the units. Guests have them too. */
const LocationSettings = () => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const home = useSelector(selectHome);
  const isCountryMetric = getUnits(useSelector(selectHomeCountry)).distanceUnit === 'km';
  const { distanceUnit, weightUnit } = useUnits();

  const handleToggle = (isMetric) => {
    const unitSystem = isMetric ? 'metric' : 'imperial';
    dispatch(setUnitSystem(isMetric === isCountryMetric ? null : unitSystem));
  };

  return (
    <>
      <MenuRow
        icon="home-outline"
        tone="accent"
        label="Home location"
        description={home ? describeHome(home) : 'Not set'}
        onPress={() => navigation.navigate('HomeLocation')}
      />
      <View style={tw`flex-row items-center gap-3 rounded-xl bg-card px-3 shadow-card`}>
        <IconTile icon="speedometer-outline" tone="success" />
        <SwitchRow
          label="Metric units"
          description={`Showing ${distanceUnit} and ${weightUnit}`}
          isOn={distanceUnit === 'km'}
          onToggle={handleToggle}
          style={tw`flex-1 py-2.5`}
        />
      </View>
    </>
  );
};

export default LocationSettings;
