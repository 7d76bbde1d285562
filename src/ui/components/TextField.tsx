import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useColors, useIsDarkTheme } from '../theme';
import { MAIN_BUTTON_HEIGHT, radii, spacing } from '../tokens';
import { fontFamilies } from '../typography';
import { Text } from './Text';

/** A bare input in the app's font and colours. */
export function ThemedTextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.success}
      keyboardAppearance={useIsDarkTheme() ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ThemedTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.box, isFocused && styles.focusedBox, error ? styles.invalidBox : null]}
      />
      {message && (
        <Text
          variant="secondary"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: spacing.sm },
  box: {
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
}));
