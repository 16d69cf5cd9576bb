import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/verdict';
import {useTheme} from '../theme/ThemeProvider';
import {LIMITED_FONT_SCALE, radii, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {CATEGORY_ICONS} from './categoryIcons';

export function CategoryChip({category}: {category: Category}) {
  const {t} = useTranslation();
  const {color, container} = useTheme().tones[category];
  const Icon = CATEGORY_ICONS[category];
  return (
    <View style={[styles.chip, {backgroundColor: container}]}>
      <Icon size={12} color={color} />
      <AppText
        variant="caption"
        weight="bold"
        tone={category}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t(`verdict.category.${category}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
