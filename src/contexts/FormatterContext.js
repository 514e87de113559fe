import { createContext, useContext, useMemo, useState } from 'react';

import { createFormatter } from '../domain/formatter';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from './ServicesContext';

const FormatterContext = createContext(null);

export function FormatterProvider({ children }) {
  const { device } = useServices();
  const [{ languageTag, uses24HourClock }, setLocale] = useState(device.getLocale);

  // Android keeps the app running while the language or the clock format changes.
  useForegroundEffect(() => setLocale(device.getLocale()));

  const formatter = useMemo(
    () => createFormatter({ languageTag, uses24HourClock }),
    [languageTag, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter() {
  return useContext(FormatterContext);
}
