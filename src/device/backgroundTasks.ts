import type { LocationObject } from 'expo-location';
import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '@core/follow/fix';

import { MUTE_ACTION_ID } from './alertService';
import { LOCATION_TASK_NAME, toFix } from './locationService';

const NOTIFICATION_TASK_NAME = 'senda-notification-action';

interface BackgroundTaskHandlers {
  onFixes(fixes: Fix[]): Promise<void>;
  onMute(): Promise<void>;
}

/**
 * Call it at the top level of the entry file. A headless start renders nothing, and the system
 * unregisters a task that receives an event before it is defined.
 */
export function defineBackgroundTasks({ onFixes, onMute }: BackgroundTaskHandlers): void {
  // iOS reports a location error as an event with no data.
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    onFixes((data?.locations ?? []).map(toFix)),
  );

  // Android runs this task for an action button while the app is in the background or closed.
  // iOS reports the action to the listener in alertService.
  if (Platform.OS !== 'android') return;
  defineTask<NotificationTaskPayload>(NOTIFICATION_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data && data.actionIdentifier === MUTE_ACTION_ID) await onMute();
  });
  registerTaskAsync(NOTIFICATION_TASK_NAME).catch((error: unknown) =>
    console.warn(`Failed to register the task ${NOTIFICATION_TASK_NAME}.`, error),
  );
}
