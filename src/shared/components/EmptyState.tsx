import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import type {Theme, Tone} from '../theme/theme';
import {radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import type {Action} from './action';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';

const FLOATING_BUTTON_CLEARANCE = 80;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** Fills its parent, and scrolls when large text or the keyboard leaves too little height. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}>
      <View style={isCompact ? styles.compactIcon : styles.ring}>
        <IconTile
          icon={icon}
          tone={tone}
          size={isCompact ? 48 : 96}
          shape="circle"
        />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText
        variant="bodySmall"
        tone="neutral"
        align="center"
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xxl,
      paddingTop: spacing.sm,
      paddingBottom: FLOATING_BUTTON_CLEARANCE,
    },
    compactContent: {paddingHorizontal: spacing.lg},
    compactIcon: {marginBottom: spacing.sm},
    ring: {
      padding: spacing.xl,
      marginBottom: spacing.xl,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
    message: {maxWidth: 300, marginTop: spacing.sm},
    action: {maxWidth: '100%', marginTop: spacing.xl},
  });
