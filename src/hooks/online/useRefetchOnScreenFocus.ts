import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For a query on a tab's screen, which stays mounted and so never refetches on mount. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
}
