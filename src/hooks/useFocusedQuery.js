import { useIsFocused } from '@react-navigation/native';

/**
 * Calls an RTK Query hook, and skips the query while the screen is not focused, so that a mutation
 * makes only the visible screen read again. `data` keeps its last value while skipped.
 */
export function useFocusedQuery(useQuery, argument) {
  return useQuery(argument, { skip: !useIsFocused() });
}
