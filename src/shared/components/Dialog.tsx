import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import type {Theme, Tone} from '../theme/theme';
import {radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Overlay} from './Overlay';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** The tone of the icon and the confirm button. */
  tone?: Tone;
  confirmLabel: string;
  /** Defaults to "Cancel"; null leaves only the confirm button, which is then outlined. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  /** Also called by the hardware back button and by a press outside the dialog. */
  onCancel: () => void;
  /** Shown below `message`. Forms belong on screens. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  tone,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onCancel}
      style={[styles.overlay, isCompact && styles.compactOverlay]}>
      <Card style={styles.dialog}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          {icon && !isCompact && (
            <IconTile icon={icon} tone={tone} size={48} shape="circle" />
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? (
            <AppText variant="bodySmall" tone="neutral">
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
          )}
          <Button
            variant={cancelLabel === null ? 'outlined' : 'filled'}
            tone={tone}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Card>
    </Overlay>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxl,
      backgroundColor: colors.scrim,
    },
    compactOverlay: {padding: spacing.sm},
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 400,
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.xl,
    },
    content: {gap: spacing.md},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    button: {flexGrow: 1, maxWidth: '100%'},
  });
