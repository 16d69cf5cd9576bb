import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Theme, Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

interface CardProps extends ViewProps {
  /** Fills the card with the tone's container colour. */
  tone?: Tone;
}

export function Card({tone, style, ...viewProps}: CardProps) {
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  const toneStyle = tone && {
    backgroundColor: tones[tone].container,
    borderColor: tones[tone].container,
  };
  return <View {...viewProps} style={[styles.card, toneStyle, style]} />;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
