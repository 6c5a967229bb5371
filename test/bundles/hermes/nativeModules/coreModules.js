import { EVENT_EMITTER_METHODS, ignoreCalls } from './ignoreCalls.js';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const reactNativeVersion = { major: 0, minor: 86, patch: 3 };

const ANIMATED_MODULE = {
  ...EVENT_EMITTER_METHODS,
  ...ignoreCalls('startOperationBatch', 'finishOperationBatch', 'stopAnimation'),
  ...ignoreCalls('createAnimatedNode', 'dropAnimatedNode', 'restoreDefaultValues'),
  ...ignoreCalls('connectAnimatedNodes', 'disconnectAnimatedNodes'),
  ...ignoreCalls('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView'),
  ...ignoreCalls('addAnimatedEventToView', 'removeAnimatedEventFromView'),
  ...ignoreCalls('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
  ...ignoreCalls('getValue', 'setAnimatedNodeValue'),
  startAnimatingNode: (_animationId, _tag, _config, onEnd) => onEnd({ finished: true }),
};

/** React Native's own modules, apart from the network. */
export function createCoreModules({ platform, initialUrl, reportError }) {
  const linking = { ...EVENT_EMITTER_METHODS, getInitialURL: () => initialUrl };
  const answerFalse = (callback) => callback(false);

  const modulesByPlatform = {
    ios: {
      PlatformConstants: {
        constants: { osVersion: '26.0', interfaceIdiom: 'phone', reactNativeVersion },
      },
      LinkingManager: linking,
      NativeAnimatedTurboModule: ANIMATED_MODULE,
      KeyboardObserver: EVENT_EMITTER_METHODS,
      AccessibilityManager: {
        getCurrentVoiceOverState: answerFalse,
        getCurrentReduceMotionState: answerFalse,
        ...ignoreCalls('announceForAccessibility'),
      },
      StatusBarManager: ignoreCalls('setStyle', 'setHidden', 'setNetworkActivityIndicatorVisible'),
    },
    android: {
      PlatformConstants: { constants: { Version: 36, uiMode: 'normal', reactNativeVersion } },
      IntentAndroid: linking,
      NativeAnimatedModule: ANIMATED_MODULE,
      AccessibilityInfo: {
        isTouchExplorationEnabled: answerFalse,
        isReduceMotionEnabled: answerFalse,
        ...ignoreCalls('announceForAccessibility'),
      },
      PermissionsAndroid: { checkPermission: () => true },
      SoundManager: ignoreCalls('playTouchSound'),
      StatusBarManager: {
        constants: { HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 'black' },
        ...ignoreCalls('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
      },
    },
  };

  return {
    ...modulesByPlatform[platform],
    AppState: {
      ...EVENT_EMITTER_METHODS,
      constants: { initialAppState: 'active' },
      getCurrentAppState: (callback) => callback({ app_state: 'active' }),
    },
    Appearance: {
      ...EVENT_EMITTER_METHODS,
      ...ignoreCalls('setColorScheme'),
      syncResults: { getColorScheme: 'light' },
    },
    DeviceInfo: { constants: { Dimensions: { window: SCREEN, screen: SCREEN } } },
    ExceptionsManager: { reportException: ({ message }) => reportError(message) },
    ImageLoader: {},
    NativeDOMCxx: {
      ...ignoreCalls('measure', 'measureInWindow', 'measureLayout', 'setNativeProps'),
      syncResults: { linkRootNode: {}, getBoundingClientRect: [0, 0, SCREEN.width, SCREEN.height] },
    },
    SourceCode: { constants: { scriptURL: 'file:///app/main.jsbundle' } },
  };
}
