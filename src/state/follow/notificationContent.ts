import { getCompassDirection } from '@core/geo/compass';
import type { TrackGuidance } from '@core/follow/followSession';
import type { AlertNotification } from '@services/alertService';

import type { FollowDependencies } from './followContext';

type NotificationContext = Pick<FollowDependencies, 'i18n' | 'settings'>;

function getSignals({ i18n, settings }: NotificationContext) {
  const { vibrate, beep } = settings.getState().settings;
  const vibratingChannel = beep ? 'channelVibrationAndBeep' : 'channelVibration';
  const nonVibratingChannel = beep ? 'channelBeep' : 'channelSilent';
  const channelName = i18n.t(`notification.${vibrate ? vibratingChannel : nonVibratingChannel}`);
  return { vibrate, beep, channelName };
}

export function createOffTrackNotification(
  context: NotificationContext,
  guidance: TrackGuidance,
): AlertNotification {
  const { i18n, settings } = context;
  const distance = settings.getState().formatter.formatDistance(guidance.distanceM);
  const direction = i18n.t(`direction.${getCompassDirection(guidance.bearingDeg)}`);
  return {
    id: 'offTrack',
    title: i18n.t('alert.offTrackTitle', { distance }),
    body: i18n.t(guidance.isInGap ? 'alert.gapDirection' : 'alert.trackDirection', { direction }),
    muteLabel: i18n.t('alert.mute'),
    ...getSignals(context),
  };
}

export function createInterruptedNotification(context: NotificationContext): AlertNotification {
  return {
    id: 'interrupted',
    title: context.i18n.t('notification.interruptedTitle'),
    body: context.i18n.t('notification.interruptedBody'),
    muteLabel: null,
    ...getSignals(context),
  };
}
