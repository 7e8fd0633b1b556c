import { createContext, useContext } from 'react';
import type { DeviceServices, Environment } from './types';

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment must be called inside <App>');
  }
  return environment;
}

export function useDevice(): DeviceServices {
  return useEnvironment().device;
}
