import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

interface CategoryPickerProps {
  label: string;
  categories: Category[];
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryPicker({
  label,
  categories,
  value,
  onChange,
}: CategoryPickerProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {categories.map(category => {
          const Icon = CATEGORY_ICONS[category];
          const isSelected = category === value;
          const {color, container} = tones[category];
          return (
            <Pressable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={({pressed}) => [
                styles.option,
                isSelected && {borderColor: color, backgroundColor: container},
                pressed && styles.pressed,
              ]}>
              <Icon size={22} color={color} />
              <AppText
                variant="label"
                tone={isSelected ? category : undefined}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t(`verdict.category.${category}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    options: {flexDirection: 'row', gap: spacing.sm},
    option: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    pressed: {opacity: 0.7},
  });
