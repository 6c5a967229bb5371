import NetInfo from '@react-native-community/netinfo';

// Both values are null while unknown, which is not offline.
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export function createConnectivity(apiUrl) {
  // Online means that our server answers. The default probe would contact Google instead.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping`, useNativeReachability: false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
