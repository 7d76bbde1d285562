import { shallow } from 'zustand/shallow';

import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { PermissionStore } from '@state/follow/permissionStore';

import { conditionsStore, type Conditions } from './conditions';
import { applyDownloadFailure } from './createSimulatedMapService';

const STEP_INTERVALS_MS = { slow: 3000, normal: 400, fast: 25 };
const FREE_BYTE_COUNTS = { low: 5 * 1024 ** 2, normal: 32 * 1024 ** 3 };

/** Calls `apply` now, and again whenever the selected conditions change. */
function watchConditions<Selection>(
  select: (conditions: Conditions) => Selection,
  apply: (selection: Selection) => void,
): void {
  apply(select(conditionsStore.getState()));
  conditionsStore.subscribe((conditions, previousConditions) => {
    if (!shallow(select(conditions), select(previousConditions))) apply(select(conditions));
  });
}

function selectPermissions(conditions: Conditions) {
  return {
    foregroundLocation: conditions.foregroundLocation,
    backgroundLocation: conditions.backgroundLocation,
    notifications: conditions.notifications,
    isLocationPrecise: !conditions.isLocationApproximate,
    areLocationServicesEnabled: !conditions.areLocationServicesOff,
  };
}

/** Keeps the fakes in the state that the conditions describe. */
export function syncFakes({ alerts, files, keyValueStore, location, maps, network }: FakeServices) {
  watchConditions(selectPermissions, ({ notifications, ...access }) => {
    alerts.notificationPermission = notifications;
    location.setAccess(access);
  });
  watchConditions(
    ({ arePromptsDenied }) => (arePromptsDenied ? 'denied' : 'granted'),
    (answer) => {
      alerts.promptAnswer = answer;
      location.promptAnswers = { foregroundLocation: answer, backgroundLocation: answer };
    },
  );
  watchConditions(({ isOffline }) => !isOffline, maps.setOnline);
  watchConditions(({ isOffline }) => !isOffline, network.setOnline);
  watchConditions(({ isTokenMissing }) => !isTokenMissing, maps.setHasAccessToken);
  watchConditions(({ downloadPace }) => STEP_INTERVALS_MS[downloadPace], maps.setPace);
  watchConditions(
    ({ downloadFailure }) => downloadFailure,
    () => applyDownloadFailure(maps),
  );
  watchConditions(
    ({ areSnapshotsFailing }) => (areSnapshotsFailing ? 'refused' : null),
    maps.setSnapshotError,
  );
  watchConditions(({ areReadsFailing }) => areReadsFailing, keyValueStore.setReadsFailing);
  watchConditions(({ areWritesFailing }) => areWritesFailing, keyValueStore.setWritesFailing);
  watchConditions(
    ({ isFreeSpaceLow }) => FREE_BYTE_COUNTS[isFreeSpaceLow ? 'low' : 'normal'],
    files.setFreeByteCount,
  );
}

/** Stores the answers to prompts, and makes the app check again when a control changes one. */
export function syncPermissions({ alerts, location }: FakeServices, permissions: PermissionStore) {
  permissions.subscribe(() => {
    conditionsStore.setState({
      foregroundLocation: location.access.foregroundLocation,
      backgroundLocation: location.access.backgroundLocation,
      notifications: alerts.notificationPermission,
    });
  });
  watchConditions(selectPermissions, () => void permissions.getState().refreshPermissions());
}
