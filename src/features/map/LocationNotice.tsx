import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useStores } from '@features/app/appContext';
import type { IconName } from '@ui/components/Icon';
import { Notice, type NoticeProps } from '@ui/components/Notice';
import type { Tone } from '@ui/components/tone';

import type { LocationProblem } from './locationProblems';
import { useLocationProblems } from './useLocationProblems';

const PROBLEM_STYLES: Record<LocationProblem, { icon: IconName; tone: Tone }> = {
  locationNeeded: { icon: 'crosshairs-gps', tone: 'neutral' },
  locationDenied: { icon: 'crosshairs-off', tone: 'error' },
  servicesOff: { icon: 'crosshairs-off', tone: 'error' },
  approximate: { icon: 'crosshairs-question', tone: 'error' },
  gpsLost: { icon: 'crosshairs-off', tone: 'error' },
  gpsWeak: { icon: 'crosshairs-question', tone: 'warning' },
  gpsWaiting: { icon: 'satellite-variant', tone: 'neutral' },
  notificationsNeeded: { icon: 'bell-ring-outline', tone: 'warning' },
  backgroundNeeded: { icon: 'cellphone-lock', tone: 'warning' },
  notificationsDenied: { icon: 'bell-off-outline', tone: 'warning' },
  backgroundDenied: { icon: 'cellphone-lock', tone: 'warning' },
  backgroundFailed: { icon: 'cellphone-off', tone: 'error' },
};

interface LocationNoticeProps {
  /** The banner above the notice. */
  children: ReactNode;
  /** On a short screen the notice takes the banner's place, to leave some of the map. */
  hasRoomForBoth: boolean;
}

/**
 * Shows the most pressing problem over the map. A background problem can be dismissed for the
 * current follow; the panel's bell keeps showing it.
 */
export function LocationNotice({ children, hasRoomForBoth }: LocationNoticeProps) {
  const { positionProblem, backgroundProblems } = useLocationProblems();
  const startedAt = useStore(useStores().position, (state) => state.session?.startedAt);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const getKey = (problem: LocationProblem) => `${startedAt} ${problem}`;
  const problem =
    positionProblem ??
    backgroundProblems.find((candidate) => !dismissedKeys.includes(getKey(candidate)));

  if (!problem) return children;
  const dismissProblem = () => setDismissedKeys([...dismissedKeys, getKey(problem)]);
  return (
    <>
      {hasRoomForBoth && children}
      <ProblemNotice
        problem={problem}
        isFloating
        onDismiss={positionProblem ? undefined : dismissProblem}
      />
    </>
  );
}

type ProblemNoticeProps = { problem: LocationProblem } & Pick<
  NoticeProps,
  'isFloating' | 'onDismiss'
>;

export function ProblemNotice({ problem, ...noticeProps }: ProblemNoticeProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { requestPermission, refreshPermissions, openLocationSettings } =
    useStores().permissions.getState();
  const openSettings = { label: t('common.openSettings'), onPress: system.openAppSettings };
  const continueLabel = t('common.continue');

  const actions: Partial<Record<LocationProblem, NoticeProps['action']>> = {
    locationNeeded: {
      label: continueLabel,
      onPress: () => requestPermission('foregroundLocation'),
    },
    backgroundNeeded: {
      label: continueLabel,
      onPress: () => requestPermission('backgroundLocation'),
    },
    notificationsNeeded: {
      label: continueLabel,
      onPress: () => requestPermission('notifications'),
    },
    servicesOff: { ...openSettings, onPress: openLocationSettings },
    locationDenied: openSettings,
    approximate: openSettings,
    backgroundDenied: openSettings,
    notificationsDenied: openSettings,
    backgroundFailed: { label: t('common.retry'), onPress: refreshPermissions },
  };

  return (
    <Notice
      {...PROBLEM_STYLES[problem]}
      {...noticeProps}
      title={t(`problem.${problem}.title`)}
      message={t(`problem.${problem}.message`)}
      action={actions[problem]}
    />
  );
}
