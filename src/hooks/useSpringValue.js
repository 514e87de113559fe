import { useEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';

import { useTheme } from '../contexts/ThemeContext';

/** A shared value that springs to `target`. Reanimated skips the spring under reduced motion. */
export function useSpringValue(target) {
  const { spring } = useTheme();
  const sharedValue = useSharedValue(target);

  useEffect(() => {
    sharedValue.set(withSpring(target, spring));
  }, [sharedValue, target, spring]);

  return sharedValue;
}
