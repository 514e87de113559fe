import { createContext, useContext } from 'react';

export const ActiveProfileContext = createContext(null);

/** Null only on the first-run screens. */
export function useActiveProfile() {
  return useContext(ActiveProfileContext);
}
