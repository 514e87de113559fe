import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` each time the app returns to the foreground. It is not called on mount. */
export function useForegroundEffect(effect) {
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, []);
}
