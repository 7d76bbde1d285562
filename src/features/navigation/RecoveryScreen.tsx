import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@ui/components/Button';
import { StatusMessage } from '@ui/components/StatusMessage';
import { useColors } from '@ui/theme';

/** Replaces the app after a render error. The stores, and so a running follow, are unaffected. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusMessage
        icon="alert-outline"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={retry} />
      </StatusMessage>
    </View>
  );
}
