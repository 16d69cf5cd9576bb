import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {AppText, type AppTextProps} from './AppText';

export function SectionLabel({
  children,
  style,
}: Pick<AppTextProps, 'children' | 'style'>) {
  return (
    <AppText
      role="heading"
      variant="overline"
      tone="neutral"
      style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
});
