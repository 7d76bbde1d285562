import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';

import type { SystemService } from '@services/systemService';

const KEEP_AWAKE_TAG = 'follow';

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

export function createSystemService(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocaleTags: () => getLocales().map((locale) => locale.languageTag),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    createUuid: () => randomUUID(),
    isAppActive,

    subscribeToAppActivity(listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) => listener(state === 'active')),
      ];
      // Android's quick settings can switch location off or on without a change of state.
      if (Platform.OS === 'android') {
        subscriptions.push(AppState.addEventListener('focus', () => listener(isAppActive())));
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    openAppSettings: () => Linking.openSettings(),

    async openUrl(url) {
      await Linking.openURL(url);
    },

    setKeepScreenOn(isEnabled) {
      const setKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // Android rejects once the activity is destroyed, which also releases the lock.
      setKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    },

    playSelectionHaptic() {
      // A phone without a vibrator has nothing to play.
      selectionAsync().catch(() => undefined);
    },

    hideSplashScreen: () => SplashScreen.hide(),
  };
}
