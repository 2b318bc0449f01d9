import { createContext } from 'react';

import type { CommonServices, ContainerServices } from './services';
import { useRequiredContext } from './useRequiredContext';

export const CommonServicesContext = createContext<CommonServices | null>(null);
export const ContainerServicesContext = createContext<ContainerServices | null>(
  null
);

export function useCommonServices(): CommonServices {
  return useRequiredContext(CommonServicesContext, 'AppProviders');
}

export function useContainerServices(): ContainerServices {
  return useRequiredContext(ContainerServicesContext, 'ContainerRoot');
}
