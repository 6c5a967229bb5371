import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectNavigationKey } from '../../store/sessionSlice.js';
import SessionEndHandler from '../account/SessionEndHandler.js';
import SessionProvider from '../account/SessionProvider.js';
import FiltersProvider from '../filters/FiltersProvider.js';
import DraftsProvider from '../finds/DraftsProvider.js';
import SocketProvider from '../messages/SocketProvider.js';
import PushRegistration from '../notifications/PushRegistration.js';
import TabNavigator from './TabNavigator.js';
import { createLinking } from './linking.js';
import { navigationRef } from './navigationRef.js';
import { signInNavigator } from './signInNavigator.js';
import { STACK_SCREENS } from './stackScreens.js';

const Stack = createStackNavigator();
const LINKING = createLinking(STACK_SCREENS);

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const navigationKey = useSelector(selectNavigationKey);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };

  return (
    <NavigationContainer ref={navigationRef} linking={LINKING} theme={navigationTheme}>
      <StatusBar
        barStyle={isDark ? 'light-content' : 'dark-content'}
        backgroundColor="transparent"
        translucent
      />
      <SessionProvider navigator={signInNavigator}>
        <SocketProvider>
          <DraftsProvider>
            <FiltersProvider>
              <SessionEndHandler />
              <PushRegistration />
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Group navigationKey={navigationKey}>
                  {STACK_SCREENS.map(({ name, component, options, getId }) => (
                    <Stack.Screen
                      key={name}
                      name={name}
                      component={component}
                      options={options}
                      getId={getId}
                    />
                  ))}
                </Stack.Group>
              </Stack.Navigator>
            </FiltersProvider>
          </DraftsProvider>
        </SocketProvider>
      </SessionProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
