import { useContext } from 'react';
import { ConfigContext } from '../context/ConfigContext.js';

/** Returns the server's public configuration, or undefined until it has loaded. */
export function useConfig() {
  return useContext(ConfigContext);
}
