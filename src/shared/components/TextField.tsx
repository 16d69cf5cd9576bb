import {useState} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import type {Theme} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {MIN_TOUCH_TARGET, radii, spacing, typography} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText} from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="detail"
          tone="suspicious">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="neutral">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    input: {
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      color: colors.textPrimary,
      fontSize: typography.body.fontSize,
    },
    multiline: {minHeight: 2 * MIN_TOUCH_TARGET, textAlignVertical: 'top'},
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.suspicious},
  });
