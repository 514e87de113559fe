import { createContext, useContext } from 'react';

/** Holds the device capabilities that the entry file passes to <App>. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
