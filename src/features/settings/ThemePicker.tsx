import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import type {Settings} from '../../services/settings/settingsSchema';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

const OPTIONS = [
  {theme: 'system', icon: SunMoon},
  {theme: 'light', icon: Sun},
  {theme: 'dark', icon: Moon},
] as const;

interface ThemePickerProps {
  value: Settings['theme'];
  onChange: (theme: Settings['theme']) => void;
}

export function ThemePicker({value, onChange}: ThemePickerProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Card
      role="radiogroup"
      aria-label={t('settings.theme.title')}
      style={styles.group}>
      {OPTIONS.map(({theme, icon: Icon}) => {
        const isSelected = theme === value;
        const tone = isSelected ? 'primary' : 'neutral';
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(theme)}
            style={({pressed}) => [
              styles.option,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <Icon size={22} color={tones[tone].color} />
            <AppText
              variant="label"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {t(`settings.theme.${theme}`)}
            </AppText>
          </Pressable>
        );
      })}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    group: {flexDirection: 'row', gap: spacing.xs, padding: spacing.sm},
    option: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.otpContainer,
    },
    pressed: {backgroundColor: colors.pressed},
  });
