import type { Unsubscribe } from './subscription';

export interface SystemService {
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getLocaleTags(): string[];
  uses24HourClock(): boolean;
  createUuid(): string;
  isAppActive(): boolean;
  /** May repeat a value, as when the user closes the quick settings over the active app. */
  subscribeToAppActivity(listener: (isActive: boolean) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  setKeepScreenOn(isEnabled: boolean): void;
  playSelectionHaptic(): void;
  hideSplashScreen(): void;
}
