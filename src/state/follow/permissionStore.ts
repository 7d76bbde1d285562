import { createStore, type StoreApi } from 'zustand';

import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { LocationAccess } from '@services/locationService';
import type { PermissionState } from '@services/permission';
import type { Services } from '@services/services';

import { logRejection } from './logRejection';

export interface Permissions extends LocationAccess {
  notifications: PermissionState;
}

type PermissionName = 'foregroundLocation' | 'backgroundLocation' | 'notifications';

/** Refreshed whenever the app becomes active. No action rejects. */
interface PermissionStoreState {
  /** Null until the first check. */
  permissions: Permissions | null;
  /** True when the background task should run but the system refused to start it. */
  hasBackgroundTaskFailed: boolean;
  /** Also retries a background task that the system refused. */
  refreshPermissions(): Promise<void>;
  /** Shows the system prompt. The screens explain why first; nothing else prompts. */
  requestPermission(name: PermissionName): Promise<void>;
  /** Opens the system's location switch where the platform allows it, else the app's settings. */
  openLocationSettings(): Promise<void>;
}

export type PermissionStore = StoreApi<PermissionStoreState>;

export function createPermissionStore({
  location,
  alerts,
  system,
}: Pick<Services, 'location' | 'alerts' | 'system'>): PermissionStore {
  const enqueueCheck = createSerialQueue();
  const pendingRequests = new Map<PermissionName, Promise<void>>();
  const showPrompt: Record<PermissionName, () => Promise<void>> = {
    foregroundLocation: () => location.requestForegroundPermission(),
    backgroundLocation: () => location.requestBackgroundPermission(),
    notifications: () => alerts.requestNotificationPermission(),
  };

  async function checkPermissions(): Promise<void> {
    const [access, notifications] = await Promise.all([
      location.getAccess(),
      alerts.getNotificationPermission(),
    ]);
    store.setState({ permissions: { ...access, notifications } });
  }

  function refreshPermissions(): Promise<void> {
    return logRejection('check the permissions', enqueueCheck(checkPermissions));
  }

  async function runRequest(name: PermissionName): Promise<void> {
    await logRejection(`request the ${name} permission`, showPrompt[name]());
    await refreshPermissions();
    pendingRequests.delete(name);
  }

  const store = createStore<PermissionStoreState>(() => ({
    permissions: null,
    hasBackgroundTaskFailed: false,
    refreshPermissions,
    requestPermission(name) {
      const request = pendingRequests.get(name) ?? runRequest(name);
      pendingRequests.set(name, request);
      return request;
    },
    openLocationSettings: () =>
      logRejection('open the location settings', location.openLocationSettings()),
  }));

  system.subscribeToAppActivity((isActive) => {
    if (isActive) void refreshPermissions();
  });
  return store;
}
