import { useNavigation } from 'expo-router';

/** Returns a function that pops the current route. A repeated call does not pop the route under it. */
export function useCloseModal(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
