import './frame.css';

import { useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { SettingsStore } from '@state/settingsStore';

import { LockScreen } from './LockScreen';

const CLOCK_TEXT = '9:41';

interface PhoneFrameProps {
  fakes: FakeServices;
  settings: SettingsStore;
  children: ReactNode;
}

function StatusBar() {
  return (
    <div className="status-bar" aria-hidden>
      {CLOCK_TEXT}
      <svg width="50" height="13" fill="currentColor">
        <path d="M0 9h3v4H0zM5 6h3v7H5zM10 3h3v10h-3zM15 0h3v13h-3zM48.5 4.5H50v4h-1.5z" />
        <rect x="25.5" y="1" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
        <rect x="27.5" y="3" width="15" height="7" rx="1.5" />
      </svg>
    </div>
  );
}

export function PhoneFrame({ fakes, settings, children }: PhoneFrameProps) {
  const { subscribeToAppActivity, isAppActive } = fakes.system;
  const isActive = useSyncExternalStore(subscribeToAppActivity, isAppActive);
  const themeChoice = useStore(settings, (state) => state.settings.theme);
  const systemTheme = useColorScheme();
  const isDark = !isActive || (themeChoice === 'system' ? systemTheme : themeChoice) === 'dark';
  return (
    <div className={isDark ? 'phone-frame dark' : 'phone-frame'} data-testid="phone-frame">
      <div className="phone-screen" inert={!isActive}>
        {children}
      </div>
      {!isActive && <LockScreen fakes={fakes} clockText={CLOCK_TEXT} />}
      <StatusBar />
      <div className="home-indicator" />
    </div>
  );
}
