import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Holds the text of the search field. Android's Back clears it before it leaves the screen. */
export function useSearchQuery(): [query: string, setQuery: (query: string) => void] {
  const [query, setQuery] = useState('');
  const hasQuery = query !== '';

  useFocusEffect(
    useCallback(() => {
      if (!hasQuery) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setQuery('');
        return true;
      });
      return () => subscription.remove();
    }, [hasQuery]),
  );

  return [query, setQuery];
}
