import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable callback, so that memoised cards do not render again while the user types. */
export function useOpenProvider() {
  const navigation = useNavigation();
  return useCallback((id: string) => navigation.navigate('Provider', { id }), [navigation]);
}
