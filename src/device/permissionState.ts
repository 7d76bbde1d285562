import type { PermissionState } from '@services/permission';

/** Android reports a permission that it can still prompt for as denied, so `canAskAgain` decides. */
export function toPermissionState(response: {
  status: string;
  canAskAgain: boolean;
}): PermissionState {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
