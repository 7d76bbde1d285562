import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import type { AlertNotification, AlertService } from '@services/alertService';

import { toPermissionState } from './permissionState';

export const MUTE_ACTION_ID = 'mute';

const MUTE_CATEGORY_ID = 'mutableAlert';
const BEEP_FILE_NAME = 'off_track_beep.wav';
const SILENCE_FILE_NAME = 'silence.wav';

/** Alternating pauses and vibrations. */
const ANDROID_VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];
/** The same three pulses. An iOS pulse has a fixed length, so these are the delays before each. */
const IOS_VIBRATION_DELAYS_MS = [0, 700, 700];

/** Android fixes a channel's sound and vibration at creation: change the version with either. */
function getChannelId({ vibrate, beep }: AlertNotification): string {
  return `alerts-v1-${vibrate ? 'vibration' : 'no-vibration'}-${beep ? 'beep' : 'no-beep'}`;
}

function getSound({ vibrate, beep }: AlertNotification): string | false {
  if (beep) return BEEP_FILE_NAME;
  // iOS vibrates only for a notification that has a sound.
  return vibrate && Platform.OS === 'ios' ? SILENCE_FILE_NAME : false;
}

/** Both calls update an existing entry, which keeps its text in the current language. */
async function registerChannelAndCategory(notification: AlertNotification): Promise<void> {
  const { vibrate, beep, channelName, muteLabel } = notification;
  if (Platform.OS === 'android') {
    const channelId = getChannelId(notification);
    const channel = await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      // An omitted sound means the default sound.
      sound: beep ? BEEP_FILE_NAME : null,
      enableVibrate: vibrate,
      ...(vibrate && { vibrationPattern: ANDROID_VIBRATION_PATTERN_MS }),
    });
    // Android discards a blocked channel's notifications, while the permission stays granted.
    if (channel?.importance === Notifications.AndroidImportance.NONE) {
      throw new Error(`The user has blocked the notification channel ${channelId}.`);
    }
  }
  if (muteLabel !== null) {
    await Notifications.setNotificationCategoryAsync(MUTE_CATEGORY_ID, [
      {
        identifier: MUTE_ACTION_ID,
        buttonTitle: muteLabel,
        options: { opensAppToForeground: false },
      },
    ]);
  }
}

async function postNotification(
  notification: AlertNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body, vibrate, muteLabel } = notification;
  await registerChannelAndCategory(notification);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: getSound(notification),
      // Android silences content that has neither a sound nor a pattern, whatever its channel.
      ...(vibrate && { vibrate: ANDROID_VIBRATION_PATTERN_MS }),
      ...(muteLabel !== null && { categoryIdentifier: MUTE_CATEGORY_ID }),
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
    },
    trigger,
  });
}

export function createAlertService(): AlertService {
  let beepPlayer: AudioPlayer | undefined;

  // Without a handler, a notification is dropped while the app is on screen. That includes iOS's
  // inactive state, in which an alert goes out as a notification.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getNotificationPermission: async () =>
      toPermissionState(await Notifications.getPermissionsAsync()),

    async requestNotificationPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async vibrate() {
      // The haptic alone is too weak for a pocket. It goes first, because on Android each
      // vibration cancels the previous one.
      await notificationAsync(NotificationFeedbackType.Warning).finally(() =>
        Vibration.vibrate(
          Platform.OS === 'ios' ? IOS_VIBRATION_DELAYS_MS : ANDROID_VIBRATION_PATTERN_MS,
        ),
      );
    },

    async playBeep() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      beepPlayer ??= createAudioPlayer(require('../../assets/sounds/off_track_beep.wav'));
      await beepPlayer.seekTo(0);
      beepPlayer.play();
    },

    showNotification: (notification) =>
      postNotification(notification, { channelId: getChannelId(notification) }),

    scheduleNotification: (notification, delayS) =>
      postNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delayS,
        channelId: getChannelId(notification),
      }),

    cancelScheduledNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    subscribeToNotificationActions(listener) {
      function reportResponse({ actionIdentifier }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) listener('open');
        if (actionIdentifier === MUTE_ACTION_ID) listener('mute');
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      // A Mute from before this start may belong to an earlier alert, so only a tap is replayed.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse?.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
        reportResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
