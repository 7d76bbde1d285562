import { Asset } from 'expo-asset';

import type { FakeAlertService } from '@dev/fakes/fakeAlertService';

/** Counts the foreground signals and those that notifications carry. */
export function getSignalCount(alerts: FakeAlertService, signal: 'vibrate' | 'beep'): number {
  const foregroundCount = signal === 'beep' ? alerts.beepCount : alerts.vibrationCount;
  return foregroundCount + alerts.notificationHistory.filter((item) => item[signal]).length;
}

/** Plays the app's sound for every beep of `alerts`. */
export function playBeeps(alerts: FakeAlertService): void {
  const audio = new Audio(Asset.fromModule(require('../../assets/sounds/off_track_beep.wav')).uri);
  let playedBeepCount = 0;
  alerts.subscribe(() => {
    const beepCount = getSignalCount(alerts, 'beep');
    if (beepCount === playedBeepCount) return;
    playedBeepCount = beepCount;
    // Browsers reject playback until the user has interacted with the page.
    audio.play().catch(() => undefined);
  });
}
