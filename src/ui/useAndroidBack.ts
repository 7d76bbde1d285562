import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call `onBack` in place of navigating, while `isEnabled`. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
