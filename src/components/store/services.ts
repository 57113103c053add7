import { createContext, useContext } from 'react';
import type { Store } from '@/store/db/store';
import type { Clock, Device, Files } from '@/store/ports';

/** What start-up hands to the screens once the diary is open. */
export interface Services {
  readonly store: Store;
  readonly clock: Clock;
  readonly photos: Files;
  readonly device: Device;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('The diary is not open above this component.');
  return services;
}
