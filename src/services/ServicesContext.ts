import { createContext, useContext } from 'react';

import type { NativeComponents, Services } from './types';

export const ServicesContext = createContext<Services | null>(null);
export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useNativeComponents(): NativeComponents {
  const components = useContext(NativeComponentsContext);
  if (!components)
    throw new Error('useNativeComponents requires a NativeComponentsContext provider');
  return components;
}
