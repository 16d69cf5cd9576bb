import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Settings} from '../../services/settings/settingsSchema';
import {RadioTile} from '../../shared/components/RadioTile';
import {spacing} from '../../shared/theme/tokens';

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
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme.title')}
      style={styles.group}>
      {OPTIONS.map(({theme, icon}) => (
        <RadioTile
          key={theme}
          label={t(`settings.theme.${theme}`)}
          icon={icon}
          tone="primary"
          isSelected={theme === value}
          onPress={() => onChange(theme)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', gap: spacing.sm},
});
