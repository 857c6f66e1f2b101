import { createContext, useContext } from 'react';

/** Holds the device services that the entry point hands to `App`, and the `repositories`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
