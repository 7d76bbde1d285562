import { useStore } from 'zustand';

import { useSetting, useStores } from '@features/app/appContext';

import { getPositionProblem, listBackgroundProblems } from './locationProblems';

export function useLocationProblems() {
  const stores = useStores();
  const { permissions, hasBackgroundTaskFailed } = useStore(stores.permissions);
  const gpsStatus = useStore(stores.position, (state) => state.gpsStatus);
  const isFollowing = useStore(stores.follow, (state) => state.status === 'active');
  const [alertsEnabled] = useSetting('alertsEnabled');
  return {
    positionProblem: permissions && getPositionProblem(permissions, gpsStatus),
    backgroundProblems:
      permissions && isFollowing && alertsEnabled
        ? listBackgroundProblems(permissions, hasBackgroundTaskFailed)
        : [],
  };
}
