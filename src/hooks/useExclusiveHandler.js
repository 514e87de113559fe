import { useRef } from 'react';

/** Wraps an event handler so that calls are ignored while its returned promise is pending. */
export function useExclusiveHandler(handler) {
  const isPendingRef = useRef(false);

  return (...handlerArguments) => {
    if (isPendingRef.current) {
      return;
    }
    const result = handler(...handlerArguments);
    if (result?.finally) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
