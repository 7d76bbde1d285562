import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import type { PreparedTrack } from '@core/track/preparedTrack';
import type { TrackSummary } from '@core/track/track';
import type { Services } from '@services/services';

import type { LibraryStore } from '../library/libraryStore';
import type { SettingsStore } from '../settingsStore';
import type { ToastStore } from '../toastStore';
import type { PermissionStore } from './permissionStore';
import type { PositionStore } from './positionStore';

export type FollowServices = Pick<Services, 'alerts' | 'keyValueStore' | 'location' | 'system'>;

export interface FollowDependencies {
  i18n: I18n;
  toasts: ToastStore;
  settings: SettingsStore;
  library: LibraryStore;
  permissions: PermissionStore;
  position: PositionStore;
}

/** `unknown` lasts until the stored follow is first read. Only `idle` means that there is none. */
export type CurrentFollow =
  | { status: 'unknown' }
  | { status: 'idle' }
  | { status: 'loading' | 'failed'; trackId: string | null }
  | { status: 'active'; trackId: string; summary: TrackSummary; track: PreparedTrack };

interface RuntimeState {
  follow: CurrentFollow;
  isAppActive: boolean;
  isMapVisible: boolean;
}

/** What the parts of the follow store share. `runtime` is private to them. */
export interface FollowContext extends FollowServices, FollowDependencies {
  runtime: StoreApi<RuntimeState>;
}

export function createFollowContext(
  services: FollowServices,
  dependencies: FollowDependencies,
): FollowContext {
  const runtime = createStore<RuntimeState>(() => ({
    follow: { status: 'unknown' },
    isAppActive: services.system.isAppActive(),
    isMapVisible: false,
  }));
  services.system.subscribeToAppActivity((isAppActive) => runtime.setState({ isAppActive }));
  return { ...services, ...dependencies, runtime };
}
