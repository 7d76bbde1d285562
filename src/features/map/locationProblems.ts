import type { Permissions } from '@state/follow/permissionStore';
import type { GpsStatus } from '@state/follow/positionStore';

/** Stops the app from knowing where the user is. */
export type PositionProblem =
  | 'locationNeeded'
  | 'locationDenied'
  | 'servicesOff'
  | 'approximate'
  | 'gpsLost'
  | 'gpsWeak'
  | 'gpsWaiting';

/** Stops an alert from reaching a phone in a pocket. */
export type BackgroundProblem =
  | 'notificationsNeeded'
  | 'backgroundNeeded'
  | 'notificationsDenied'
  | 'backgroundDenied'
  | 'backgroundFailed';

export type LocationProblem = PositionProblem | BackgroundProblem;

/** Returns the problem to fix first, since it causes those after it. */
export function getPositionProblem(
  permissions: Permissions,
  gpsStatus: GpsStatus,
): PositionProblem | null {
  if (!permissions.areLocationServicesEnabled) return 'servicesOff';
  if (permissions.foregroundLocation === 'undetermined') return 'locationNeeded';
  if (permissions.foregroundLocation === 'denied') return 'locationDenied';
  if (!permissions.isLocationPrecise) return 'approximate';
  if (gpsStatus === 'lost') return 'gpsLost';
  if (gpsStatus === 'weak') return 'gpsWeak';
  return gpsStatus === 'waiting' ? 'gpsWaiting' : null;
}

/** Returns every problem, starting with those that a prompt can fix. */
export function listBackgroundProblems(
  permissions: Permissions,
  hasTaskFailed: boolean,
): BackgroundProblem[] {
  if (permissions.foregroundLocation !== 'granted') return [];
  const problems: BackgroundProblem[] = [];
  if (permissions.backgroundLocation === 'undetermined') problems.push('backgroundNeeded');
  if (permissions.notifications === 'undetermined') problems.push('notificationsNeeded');
  if (permissions.backgroundLocation === 'denied') problems.push('backgroundDenied');
  if (permissions.notifications === 'denied') problems.push('notificationsDenied');
  if (hasTaskFailed) problems.push('backgroundFailed');
  return problems;
}
