import { createContext } from 'react';

export const SignInGateContext = createContext(null);
