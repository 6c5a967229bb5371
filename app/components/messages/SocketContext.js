import { createContext, useContext } from 'react';

export const SocketContext = createContext(null);

/** Returns the signed-in user's socket, or null while it is not connected. */
export function useConnectedSocket() {
  return useContext(SocketContext);
}
