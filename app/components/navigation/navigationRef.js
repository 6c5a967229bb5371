import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a provider or a notification handler. */
export const navigationRef = createNavigationContainerRef();
