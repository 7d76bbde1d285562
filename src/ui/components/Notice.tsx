import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { FLOATING_SHADOW, radii, spacing } from '../tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { TONES, type Tone } from './tone';

export interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** For a notice that lies over the map. */
  isFloating?: boolean;
}

/** Says what is wrong and offers the way out, inside a screen that otherwise works. */
export function Notice(props: NoticeProps) {
  const { icon, tone = 'warning', title, message, action, onDismiss, isFloating } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const background = isFloating ? 'surface' : TONES[tone].background;
  const fontScale = isFloating ? COMPACT_FONT_SCALE : 2;
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
      ]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={20} color={TONES[tone].icon} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={fontScale} style={styles.title}>
          {title}
        </Text>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {message && (
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={fontScale}>
          {message}
        </Text>
      )}
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.xs, borderRadius: radii.lg },
  floating: { boxShadow: FLOATING_SHADOW },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dismissButton: { margin: -spacing.md },
  action: { marginTop: spacing.xs },
});
