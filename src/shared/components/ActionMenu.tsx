import type {LucideIcon} from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet} from 'react-native';
import type {Theme} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {FLOATING_SHADOW, MIN_TOUCH_TARGET, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import type {Action} from './action';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

export interface MenuAction extends Action {
  icon: LucideIcon;
  isDanger?: boolean;
}

interface ActionMenuProps {
  actions: readonly MenuAction[];
}

/** A header's overflow button and the menu that it opens. */
export function ActionMenu({actions}: ActionMenuProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const menuLabel = t('common.moreOptions');

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={menuLabel}
        onPress={() => setIsOpen(true)}
      />
      <Overlay
        isVisible={isOpen}
        label={menuLabel}
        onClose={() => setIsOpen(false)}
        style={styles.overlay}>
        <Card role="menu" style={styles.menu}>
          <ScrollView>
            {actions.map(({label, icon: Icon, isDanger, onPress}) => (
              <Pressable
                key={label}
                role="menuitem"
                aria-label={label}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
                style={({pressed}) => [styles.item, pressed && styles.pressed]}>
                <Icon
                  size={20}
                  color={isDanger ? colors.suspicious : colors.textSecondary}
                />
                <AppText
                  tone={isDanger ? 'suspicious' : undefined}
                  style={styles.label}>
                  {label}
                </AppText>
              </Pressable>
            ))}
          </ScrollView>
        </Card>
      </Overlay>
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    overlay: {alignItems: 'flex-end', padding: spacing.md},
    menu: {
      flexShrink: 1,
      minWidth: 220,
      maxWidth: '100%',
      marginTop: MIN_TOUCH_TARGET,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      boxShadow: FLOATING_SHADOW,
    },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    label: {flexShrink: 1},
    pressed: {backgroundColor: colors.pressed},
  });
