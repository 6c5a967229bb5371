import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

// The operating system delivers only the https links of the app's associated domain.
const LINK_PREFIXES = ['scanlinescout://', 'https://*'];
const RESOURCE_PATH = /^\/?[a-z-]+\/\d+\/?$/;
const SHARE_PATH = /^\/?share\/?$/;
const MAX_SHARED_TEXT_LENGTH = 2000;

/** Android's MainActivity turns shared text into this link. Any app can send it, so it only prefills. */
function getStateFromShareLink(link) {
  const text = getStateFromPath(link).routes[0].params?.text;
  if (typeof text !== 'string' || !text) {
    return undefined;
  }
  const params = { sharedText: text.slice(0, MAX_SHARED_TEXT_LENGTH) };
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'LogFind', params }] };
}

/** A `<resource>/<id>` link loses its query string, so that it cannot set other params. */
function getStateFromLink(link, config) {
  const [path] = link.split(/[?#]/);
  if (SHARE_PATH.test(path)) {
    return getStateFromShareLink(link);
  }
  return RESOURCE_PATH.test(path) ? getStateFromPath(path, config) : undefined;
}

/** Builds React Navigation's `linking` option from the `screens` that declare a `path`. */
export function createLinking(screens) {
  const linkedScreens = screens
    .filter(({ path }) => path)
    .map(({ name, path, alias }) => [name, { path, alias }]);

  return {
    prefixes: LINK_PREFIXES,
    // The tabs stay under a linked screen, so that Back reaches the Feed.
    config: { initialRouteName: 'Tabs', screens: Object.fromEntries(linkedScreens) },
    getStateFromPath: getStateFromLink,
    // The default times out after 150 ms, which drops the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
  };
}
