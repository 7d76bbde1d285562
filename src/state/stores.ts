import type { i18n as I18n } from 'i18next';

import { createI18n } from '@i18n/createI18n';
import type { Services } from '@services/services';

import { createConnectivityStore, type ConnectivityStore } from './connectivityStore';
import { createFollowStore, type FollowStore } from './follow/followStore';
import { createPermissionStore, type PermissionStore } from './follow/permissionStore';
import { createPositionStore, type PositionStore } from './follow/positionStore';
import { createImportStore, type ImportStore } from './import/importStore';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createOfflineStore, type OfflineStore } from './offline/offlineStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  i18n: I18n;
  toasts: ToastStore;
  connectivity: ConnectivityStore;
  settings: SettingsStore;
  library: LibraryStore;
  imports: ImportStore;
  offline: OfflineStore;
  permissions: PermissionStore;
  position: PositionStore;
  follow: FollowStore;
}

/** Called once per entry point, so that the background task and the screens share the stores. */
export function createStores(services: Services): Stores {
  const i18n = createI18n();
  const toasts = createToastStore();
  const connectivity = createConnectivityStore(services.network);
  const settings = createSettingsStore(services, { i18n, toasts });
  const library = createLibraryStore(services, { settings, toasts });
  const imports = createImportStore(services, { i18n, toasts, connectivity, library });
  const offline = createOfflineStore(services, { toasts, connectivity, library });
  const permissions = createPermissionStore(services);
  const position = createPositionStore();
  const follow = createFollowStore(services, {
    i18n,
    toasts,
    settings,
    library,
    permissions,
    position,
  });
  return {
    i18n,
    toasts,
    connectivity,
    settings,
    library,
    imports,
    offline,
    permissions,
    position,
    follow,
  };
}

/** Loads what the screens need. A headless start skips this and loads only the follow. */
export async function loadStores(stores: Stores): Promise<void> {
  await stores.settings.getState().loadSettings();
  await stores.library.getState().loadLibrary();
  await Promise.all([
    stores.permissions.getState().refreshPermissions(),
    stores.follow.getState().resumeFollow(),
    stores.offline.getState().loadRegions(),
  ]);
}
