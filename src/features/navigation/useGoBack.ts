import { router, useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. A double tap does not close the next one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
