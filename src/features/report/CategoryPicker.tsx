import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import {RadioTile} from '../../shared/components/RadioTile';
import {spacing} from '../../shared/theme/tokens';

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
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {categories.map(category => (
          <RadioTile
            key={category}
            label={t(`verdict.category.${category}`)}
            icon={CATEGORY_ICONS[category]}
            tone={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  options: {flexDirection: 'row', gap: spacing.sm},
});
