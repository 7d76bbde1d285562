import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@features/app/appContext';
import { AlertSettingsSection } from '@features/settings/AlertSettingsSection';
import { IconButton } from '@ui/components/IconButton';
import { Notice } from '@ui/components/Notice';
import { Sheet } from '@ui/components/Sheet';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { ProblemNotice } from './LocationNotice';
import { useLocationProblems } from './useLocationProblems';

const STATE_ICONS = {
  ready: 'bell-ring-outline',
  limited: 'bell-alert-outline',
  off: 'bell-off-outline',
} as const;

/** Shows whether alerts can reach the user, and opens the sheet where that is put right. */
export function AlertsButton() {
  const { t } = useTranslation();
  const [alertsEnabled] = useSetting('alertsEnabled');
  const [vibrate] = useSetting('vibrate');
  const [beep] = useSetting('beep');
  const { positionProblem, backgroundProblems } = useLocationProblems();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const problems = positionProblem ? [positionProblem, ...backgroundProblems] : backgroundProblems;
  const isSilent = !vibrate && !beep;
  const enabledState = problems.length > 0 || isSilent ? 'limited' : 'ready';
  const state = alertsEnabled ? enabledState : 'off';

  return (
    <>
      <IconButton
        variant={state === 'ready' ? 'secondary' : 'warning'}
        icon={STATE_ICONS[state]}
        label={t(`alerts.state.${state}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('alerts.title')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.content}>
            {state === 'ready' && (
              <Notice
                icon="check-circle"
                tone="success"
                title={t('alerts.state.ready')}
                message={t('alerts.readyMessage')}
              />
            )}
            {state === 'off' && <Notice icon="bell-off-outline" title={t('alerts.state.off')} />}
            {alertsEnabled && isSilent && (
              <Notice icon="volume-off" title={t('toast.alertSilent')} />
            )}
            {problems.map((problem) => (
              <ProblemNotice key={problem} problem={problem} />
            ))}
            <AlertSettingsSection />
            <Text variant="secondary" color="textSecondary">
              {t('alerts.iphoneLimits')}
            </Text>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, gap: spacing.md } });
