import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every pushed screen and shows the Library tab. */
export function useOpenLibrary(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
}
