import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { fetchConfig } from '../service/config.js';
import { PERSISTED_QUERY_OPTIONS } from '../service/queryClient.js';

const RETRY_INTERVAL_MS = 5000;

const ConfigContext = createContext(undefined);

/** Shares one query observer for GET /config, which every set card reads. */
export const ConfigProvider = ({ children }) => {
  const { data: config } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['config'],
    queryFn: fetchConfig,
    refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
  });

  return <ConfigContext value={config}>{children}</ConfigContext>;
};

/** Returns the server's public configuration, or undefined until it has loaded. */
export function useConfig() {
  return useContext(ConfigContext);
}
